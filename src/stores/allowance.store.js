import { createStore } from 'zustand/vanilla';
import { FAILURES } from '../constants/failures.constants';
import { selectDemoUse } from '../database/sessions.sql';
import { allowanceAfter, allowanceSchema, spendOne } from '../domain/access/allowance';
import { createSavedObject } from '../helpers/savedObject.helper';

export async function openAllowanceStore({ services, database, fail }) {
  const saved = createSavedObject(services, 'allowance', allowanceSchema);
  // Android's key-value store wipes itself when its file is corrupt, so a missing allowance does
  // not prove a fresh install.
  const allowance =
    (await saved.load()) ??
    allowanceAfter(await database.read(selectDemoUse), services.clock.now());

  return createStore((set, get) => ({
    allowance,

    async spend(counter) {
      set({ allowance: spendOne(get().allowance, counter) });
      await saved.save(get().allowance).catch((error) => fail(FAILURES.allowance, error));
    },
  }));
}
