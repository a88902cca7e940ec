import { ACTIONS, PHASES, TRANSITIONS } from '../constants/session.constants';
import { msNeededAfter } from '../domain/replay/window';
import {
  entered,
  finished,
  INITIAL_RUN,
  isRunning,
  noted,
  runReducerOf,
  started,
  stopped,
} from './run.reducer';

export const PATIENCE_SEC = 15;

// A gentle stroke may be a practice move, or a backswing that is held, so the real one gets this
// long to come. It has to be this much faster to take its place.
const SECOND_CHANCE_MS = 5000;
const FASTER_BY = 1.3;

/** Shot Analysis. `take` is the stroke that will be kept: `{ swing, clip, isSure }`. */
export const initialCaptureRun = (pick) => ({ ...INITIAL_RUN, pick, readyMs: null, take: null });

export const capturePickAt = ({ phase, pick, readyMs, take }, ms) =>
  phase === PHASES.work && ms >= readyMs && !take?.isSure ? pick : null;

function consider(run, { swing, clip, isSure, atMs }) {
  const isBetter = !run.take || isSure || swing.peakAngVel > FASTER_BY * run.take.swing.peakAngVel;
  if (!isBetter) return run;

  const waitMs = isSure ? msNeededAfter(clip, swing.timing.peakMs) : SECOND_CHANCE_MS;
  return { ...run, take: { swing, clip, isSure }, deadlineMs: atMs + waitMs };
}

const keep = (run) => finished(noted(run, TRANSITIONS.swingCounted, run.take));

const giveUp = (run, reason) => (isRunning(run) ? stopped({ ...run, reason, take: null }) : run);

function onDeadline(run, atMs) {
  if (run.phase === PHASES.work) return run.take ? keep(run) : giveUp(run, 'noStroke');
  const ready = entered({ ...run, readyMs: atMs }, PHASES.work, atMs + PATIENCE_SEC * 1000);
  return noted(ready, TRANSITIONS.workBegan);
}

export const captureReducer = runReducerOf(
  {
    [ACTIONS.start]: (run, { nowMs }) => started(run, nowMs),
    [ACTIONS.swing]: consider,
    [ACTIONS.pick]: (run, { pick }) => ({ ...run, pick }),
    // A hard swing can press the power button, and that must not cost the stroke.
    [ACTIONS.pause]: (run, { reason }) =>
      isRunning(run) && run.take?.isSure ? keep(run) : giveUp(run, reason),
    [ACTIONS.stop]: (run) => giveUp(run, null),
  },
  onDeadline,
);
