import { NEIGHBOUR_MS } from '../domain/swing/strokes';
import { blockIndexAt, countsAsFinished } from '../domain/workout/progress';
import { initialWorkoutState, workoutReducer } from '../reducers/workout.reducer';
import { cueBetween, ticksBetween } from './coach';
import { createSwingSession } from './swingSession';

const TICK_MS = 100;

/** Runs a workout: feeds swings and time to its reducer, and acts on what changes. */
export function createWorkoutSession(core, workout) {
  const { clock } = core.services;
  const session = createSwingSession(core, {
    kind: 'workout',
    workout,
    state: { run: initialWorkoutState(workout.blocks) },
    strokeAt,
    onSwing,
    onBackground: () => halt('pause'),
  });
  const { live, voice, log } = session;
  const runAfter = (action) =>
    workoutReducer(live.getState().run, { ...action, nowMs: clock.steadyMs() });
  let ticker = null;
  let lastStrokeTimer = null;

  function strokeAt(ms) {
    // A deadline may have passed since the last tick.
    const index = blockIndexAt(runAfter({ type: 'tick' }), ms);
    return index === null ? null : workout.blocks[index].stroke;
  }

  function onSwing(swing) {
    session.count(swing);
    dispatch({ type: 'swing', peakMs: swing.steadyMs });
  }

  function dispatch(action) {
    const before = live.getState().run;
    const after = runAfter(action);
    if (after === before) return;
    live.setState({ run: after });

    const cue = cueBetween(before, after);
    if (cue) voice.say(cue);
    if (ticksBetween(before, after)) session.playTone('tick');

    const { stroke } = workout.blocks[after.index];
    if (after.phase === 'work' && stroke !== live.getState().stroke) session.pickStroke(stroke);
    const isFirstGo = before.spans.length === 0 && after.spans.length > 0;
    if (isFirstGo) session.spendDemo('workoutsLeft');
    if (after.phase === 'work' || after.phase === 'rest') log.startPractice();
    if (countsAsFinished(after) && !countsAsFinished(before)) log.finishWorkout();
    if (after.phase === 'finished' && before.phase !== 'finished') finish();
  }

  function start() {
    dispatch({ type: 'start' });
    session.listen();
    ticker ??= setInterval(() => dispatch({ type: 'tick' }), TICK_MS);
  }

  // A slow burst from just before the end has yet to show whether it was a stroke or a backswing.
  function finish() {
    log.stopPractice();
    clearInterval(ticker);
    lastStrokeTimer = setTimeout(session.endPractice, NEIGHBOUR_MS);
  }

  function standDown() {
    session.stopListening();
    clearTimeout(lastStrokeTimer);
    clearInterval(ticker);
    ticker = null;
  }

  function halt(type) {
    // A stroke that still waits may be the one that completes the block.
    session.settle();
    voice.hush();
    dispatch({ type });
    standDown();
  }

  return {
    ...session,
    start,
    skip: () => dispatch({ type: 'skip' }),
    pause: () => halt('pause'),
    end: () => halt('end'),

    async open() {
      const canStart = await session.open();
      if (live.getState().run.phase !== 'ready') return;
      if (canStart) start();
      else halt('pause');
    },

    close() {
      halt('end');
      return session.close();
    },
  };
}
