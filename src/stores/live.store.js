import { createStore } from 'zustand/vanilla';
import { TRANSITIONS } from '../constants/session.constants';
import { recordsAfter } from '../domain/progress/records';

/** What a running session shows. It changes for a swing or a second, and never for a sample. */
export const createLiveStore = (initialRun) =>
  createStore((set) => ({
    run: initialRun,
    swings: [],
    records: {},
    past: null,
    savedReplayId: null,

    /** Takes the mode's next run, with any swing that it has just counted. */
    advance: (run) =>
      set(({ swings, records }) => {
        const swing = run.transitions.find(({ type }) => type === TRANSITIONS.swingCounted)?.swing;
        return swing
          ? { run, swings: [...swings, swing], records: recordsAfter(records, swing) }
          : { run };
      }),
  }));
