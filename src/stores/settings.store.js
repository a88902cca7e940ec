import { createStore } from 'zustand/vanilla';
import { DEFAULT_SETTINGS, settingsSchema } from '../domain/settings';
import { createSavedObject } from '../storage/savedObject';

export async function openSettingsStore({ services, save }) {
  const saved = createSavedObject(services, 'settings', settingsSchema);
  const settings = (await saved.load()) ?? DEFAULT_SETTINGS;
  services.crashReports.setEnabled(settings.crashReports);

  return createStore((set, get) => {
    const write = () => saved.save(get().settings);

    return {
      settings,

      change(changes) {
        set({ settings: { ...get().settings, ...changes } });
        services.crashReports.setEnabled(get().settings.crashReports);
        save('settings', write);
      },
    };
  });
}
