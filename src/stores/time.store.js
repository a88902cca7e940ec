import { createStore } from 'zustand/vanilla';

/** The time to the minute, for what changes with it on screen: today's date and the end of Pro. */
export const createTimeStore = ({ clock }) =>
  createStore((set) => ({
    now: clock.now(),
    refresh: () => set({ now: clock.now() }),
  }));
