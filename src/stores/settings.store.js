import { createStore } from 'zustand/vanilla';
import { FAILURES } from '../constants/failures.constants';
import { DEFAULT_SETTINGS, settingsSchema } from '../domain/settings';
import { createSavedObject } from '../helpers/savedObject.helper';

export async function openSettingsStore({ services, fail }) {
  const saved = createSavedObject(services, 'settings', settingsSchema);
  const settings = (await saved.load()) ?? DEFAULT_SETTINGS;

  return createStore((set, get) => ({
    settings,

    async change(changes) {
      set({ settings: { ...get().settings, ...changes } });
      await saved.save(get().settings).catch((error) => fail(FAILURES.settings, error));
    },
  }));
}
