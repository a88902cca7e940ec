import { createStore } from 'zustand/vanilla';

/** The time to the minute, for what changes with it on screen: today's date and the end of Pro. */
export function createTimeStore({ clock, locale }) {
  const read = () => ({ now: clock.now(), uses24Hours: locale.uses24Hours() });

  return createStore((set) => ({ ...read(), refresh: () => set(read()) }));
}
