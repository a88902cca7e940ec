import { createStore } from 'zustand/vanilla';
import { FAILURES } from '../constants/failures.constants';
import { selectDemoUse } from '../database/sessions.sql';
import { allowanceAfter, allowanceSchema, spendOne } from '../domain/access/allowance';
import { createSavedObject } from '../helpers/savedObject.helper';

export async function openAllowanceStore({ services, database, fail }) {
  const saved = createSavedObject(services, 'allowance', allowanceSchema);
  const save = (value) => saved.save(value).catch((error) => fail(FAILURES.allowance, error));

  let allowance = await saved.load();
  if (!allowance) {
    // Android's key-value store wipes itself when its file is corrupt, so a missing allowance does
    // not prove a fresh install.
    allowance = allowanceAfter(await database.read(selectDemoUse), services.clock.now());
    save(allowance);
  }

  return createStore((set, get) => ({
    allowance,

    async spend(counter) {
      set({ allowance: spendOne(get().allowance, counter) });
      await save(get().allowance);
    },
  }));
}
