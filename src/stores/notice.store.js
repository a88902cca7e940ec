import { createStore } from 'zustand/vanilla';

/** The one message on show at the foot of the app. */
export const createNoticeStore = ({ crashReports }) =>
  createStore((set) => ({
    message: null,
    show: (message) => set({ message }),
    dismiss: () => set({ message: null }),

    /** Tells the player what went wrong, and us why. */
    fail(message, error) {
      crashReports.report(error);
      set({ message });
    },
  }));
