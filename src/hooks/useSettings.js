import { useStore } from 'zustand';
import { settingsInForce } from '../domain/access/access';
import { useAccess } from './useAccess';
import { useCore } from './useCore';

/** The settings that apply, and the function that changes the stored ones. */
export function useSettings() {
  const { settings, change } = useStore(useCore().stores.settings);
  return { settings: settingsInForce(settings, useAccess()), change };
}
