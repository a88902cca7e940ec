import { createStore } from 'zustand/vanilla';

/** The one message on show at the foot of the app. */
export const createNoticeStore = ({ crashReports }) =>
  createStore((set, get) => ({
    message: null,
    isFailure: false,
    dismiss: () => set({ message: null, isFailure: false }),

    /** Other news never covers a failure. */
    show(message) {
      if (!get().isFailure) set({ message });
    },

    /** Tells the player what went wrong, and us why. */
    fail(message, error) {
      crashReports.report(error);
      set({ message, isFailure: true });
    },
  }));
