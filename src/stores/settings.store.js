import { createStore } from 'zustand/vanilla';
import { FILES } from '../constants/files.constants';
import { DEFAULT_SETTINGS, settingsSchema } from '../domain/settings';
import { createSavedObject } from '../storage/savedObject';

export async function openSettingsStore({ services, save }) {
  const saved = createSavedObject(services, 'settings', settingsSchema);
  const stored = await saved.load();
  // Android's key-value store wipes itself when its file is corrupt. A database shows that it did.
  const settings = stored ?? {
    ...DEFAULT_SETTINGS,
    crashReports: !services.dataFiles.exists(FILES.live),
  };
  if (!stored) save('settings', () => saved.save(settings));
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
