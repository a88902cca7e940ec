import { blockIndexAt, countsAsFinished, isRunning } from '../domain/workout/progress';
import { initialWorkoutState, workoutReducer } from '../reducers/workout.reducer';
import { cueBetween, ticksBetween } from './coach';
import { createSwingSession } from './swingSession';

const TICK_MS = 100;

/** Runs a workout: feeds swings and time to its reducer, and acts on what changes. */
export function createWorkoutSession(core, workout) {
  const session = createSwingSession(core, {
    kind: 'workout',
    workout,
    state: { player: initialWorkoutState(workout.blocks) },
    strokeAt,
    onSwing,
    onBackground: () => halt('pause'),
  });
  const { live, voice, log } = session;
  const stateAfter = (action) =>
    workoutReducer(live.getState().player, { ...action, nowMs: core.services.clock.steadyMs() });
  let ticker = null;

  function strokeAt(ms) {
    // A deadline may have passed since the last tick.
    const index = blockIndexAt(stateAfter({ type: 'tick' }), ms);
    return index === null ? null : workout.blocks[index].stroke;
  }

  function onSwing(swing) {
    session.count(swing);
    dispatch({ type: 'swing', peakMs: swing.steadyMs });
  }

  function dispatch(action) {
    const before = live.getState().player;
    const after = stateAfter(action);
    if (after === before) return;
    live.setState({ player: after });

    const cue = cueBetween(before, after);
    if (cue) voice.say(cue);
    if (ticksBetween(before, after)) session.playTone('tick');

    session.expectStroke(workout.blocks[after.index].stroke);
    const isFirstGo = before.spans.length === 0 && after.spans.length > 0;
    if (isFirstGo) session.spendDemo('workoutsLeft');
    if (after.phase === 'work' || after.phase === 'rest') log.startPractice();
    if (countsAsFinished(after) && !countsAsFinished(before)) log.finishWorkout();
    if (isRunning(after)) run();
    else standDown();
  }

  function run() {
    session.listen();
    ticker ??= setInterval(() => dispatch({ type: 'tick' }), TICK_MS);
  }

  function standDown() {
    session.stopListening();
    clearInterval(ticker);
    ticker = null;
  }

  function halt(type) {
    // A stroke that still waits may be the one that completes the block.
    session.settle();
    voice.hush();
    dispatch({ type });
  }

  return {
    ...session,
    start: () => dispatch({ type: 'start' }),
    skip: () => dispatch({ type: 'skip' }),
    pause: () => halt('pause'),
    end: () => halt('end'),

    async open() {
      const canStart = await session.open();
      if (live.getState().player.phase === 'ready')
        dispatch({ type: canStart ? 'start' : 'pause' });
    },

    close() {
      halt('end');
      return session.close();
    },
  };
}
