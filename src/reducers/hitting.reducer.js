import { ACTIONS, PHASES, TRANSITIONS } from '../constants/session.constants';
import {
  entered,
  finished,
  INITIAL_RUN,
  noted,
  paused,
  runReducerOf,
  started,
  stopped,
} from './run.reducer';

/** Free Hitting and Rally. `picks` has each pick since the countdown, with when it was made. */
export const initialHittingRun = (pick) => ({ ...INITIAL_RUN, pick, picks: [] });

/** A slow swing can be counted after the next pick, so it goes by the pick at its own moment. */
export function hittingPickAt({ phase, picks }, ms) {
  if (phase !== PHASES.work) return null;
  return picks.findLast(({ fromMs }) => fromMs <= ms)?.pick ?? null;
}

function beginWork(run, atMs) {
  const picks = [{ pick: run.pick, fromMs: atMs }];
  return noted(entered({ ...run, picks }, PHASES.work), TRANSITIONS.workBegan);
}

function countSwing(run, { swing, clip, isLastDemoSwing }) {
  const counted = noted(run, TRANSITIONS.swingCounted, { swing, clip });
  return isLastDemoSwing ? finished(counted) : counted;
}

export const hittingReducer = runReducerOf(
  {
    [ACTIONS.start]: (run, { nowMs }) => started(run, nowMs),
    [ACTIONS.swing]: countSwing,
    [ACTIONS.pick]: (run, { pick, nowMs }) => ({
      ...run,
      pick,
      picks: [...run.picks, { pick, fromMs: nowMs }],
    }),
    [ACTIONS.pause]: paused,
    [ACTIONS.stop]: stopped,
  },
  beginWork,
);
