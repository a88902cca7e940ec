import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'swing-session';

export const createKeepAwake = (report) => ({
  hold: () => activateKeepAwakeAsync(TAG).catch(report),
  release: () => deactivateKeepAwake(TAG).catch(report),
});
