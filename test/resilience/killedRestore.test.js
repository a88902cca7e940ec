import { finishRestore } from '../../src/backup/finishRestore';
import { commitStaged, stageBackup } from '../../src/backup/stageRestore';
import { openCore } from '../../src/core';
import { createPhone } from '../fakes/phone.fake';
import { TODAY } from '../support/app';
import { RELEASED_BACKUP } from '../support/backup';
import { addHistory, swingOn } from '../support/history';
import { storedCount, storedValue } from '../support/player';

const STEPS = {
  dataFiles: ['rename', 'remove'],
  sqlite: ['open', 'close'],
  storage: ['setItem'],
  soundFiles: ['write', 'removeAll'],
};

class Killed extends Error {}

/** The phone's services, of which none does anything from its `step`th change on. */
function dyingAt(step, services) {
  let taken = 0;
  const dying =
    (call) =>
    (...args) => {
      taken += 1;
      if (taken >= step) throw new Killed();
      return call(...args);
    };
  const dyingService = (name) => ({
    ...services[name],
    ...Object.fromEntries(STEPS[name].map((method) => [method, dying(services[name][method])])),
  });
  return {
    ...services,
    ...Object.fromEntries(Object.keys(STEPS).map((name) => [name, dyingService(name)])),
  };
}

async function restoreUntilKilled(services) {
  try {
    await stageBackup(services, () => {});
    await commitStaged(services);
    await finishRestore(services);
    return { wasKilled: false };
  } catch (error) {
    if (error instanceof Killed) return { wasKilled: true };
    throw error;
  }
}

test('a kill at any step of a restore leaves the old data or the new, whole', async () => {
  const outcomes = new Set();

  for (let step = 1, wasKilled = true; wasKilled; step += 1) {
    const phone = createPhone({ saved: { settings: { goalSwings: 10 } } });
    await addHistory(phone.sqlite, [swingOn(TODAY)]);
    phone.pickers.file = RELEASED_BACKUP;

    ({ wasKilled } = await restoreUntilKilled(dyingAt(step, phone.services)));
    await openCore(phone.services);

    const { goalSwings } = storedValue(phone, 'settings');
    outcomes.add(
      `swings ${storedCount(phone, 'swings')}, goal ${goalSwings}, sounds ${phone.microphone.files.size}`,
    );
  }

  expect([...outcomes]).toEqual(['swings 1, goal 10, sounds 0', 'swings 7, goal 30, sounds 1']);
});
