import { createStore } from 'zustand/vanilla';
import { selectDemoUse } from '../database/sessions.sql';
import { allowanceAfter, allowanceSchema, spendOne } from '../domain/access/allowance';
import { createSavedObject } from '../storage/savedObject';

export async function openAllowanceStore({ services, database, save }) {
  const saved = createSavedObject(services, 'allowance', allowanceSchema);
  const stored = await saved.load();
  const write = () => saved.save(store.getState().allowance);

  // Android's key-value store wipes itself when its file is corrupt, so a missing allowance does
  // not prove a fresh install.
  const allowance =
    stored ?? allowanceAfter(await database.read(selectDemoUse), services.clock.now());

  const store = createStore((set, get) => ({
    allowance,

    spend(counter) {
      set({ allowance: spendOne(get().allowance, counter) });
      save('allowance', write);
    },
  }));

  if (!stored) save('allowance', write);
  return store;
}
