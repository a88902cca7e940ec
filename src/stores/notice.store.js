import { createStore } from 'zustand/vanilla';
import { UNSAVED } from '../constants/failures.constants';
import { withCause } from '../helpers/failure.helper';

/** What the bar at the top of the app says: one passing `message`, or else what is still `unsaved`. */
export const createNoticeStore = (report) =>
  createStore((set, get) => ({
    message: null,
    unsaved: {},
    show: (message) => set({ message }),
    dismiss: () => set({ message: null }),

    /** Tells the player what went wrong, and us why. */
    fail(message, error) {
      report(error);
      set({ message: withCause(message, error) });
    },

    /** Takes a failure back, now that the same thing has worked. */
    retract(message) {
      if (get().message?.startsWith(message)) set({ message: null });
    },

    markUnsaved(subject, error) {
      report(error);
      set({ unsaved: { ...get().unsaved, [subject]: withCause(UNSAVED[subject], error) } });
    },

    markSaved: (subject) => set({ unsaved: { ...get().unsaved, [subject]: null } }),
  }));
