import { createStore } from 'zustand/vanilla';
import { fasterOf } from '../domain/swing/summary';

/** What a running session shows. It changes for a swing or a second, and never for a sample. */
export const createLiveStore = (modeState) =>
  createStore((set) => ({
    stroke: 'forehand',
    swings: [],
    best: null,
    recordToBeat: null,
    sensorHealth: 'ok',
    ...modeState,

    addSwing: (swing) =>
      set(({ swings, best }) => ({ swings: [...swings, swing], best: fasterOf(best, swing) })),
  }));

/** The swing that took the all-time record in this session, or null. A first session takes none. */
export const newRecordOf = ({ best, recordToBeat }) =>
  best && recordToBeat && fasterOf(recordToBeat, best) === best ? best : null;
