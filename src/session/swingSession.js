import { FAILURES } from '../constants/failures.constants';
import { ACTIONS, PHASES } from '../constants/session.constants';
import { selectRecords } from '../database/records.sql';
import { recordToCallFor } from '../domain/progress/records';
import { SESSION_KINDS } from '../domain/sessionKinds';
import { headSpeedOf, hitAngVelOf } from '../domain/swing/speed';
import { isSurelyAStroke } from '../domain/swing/strokeRules';
import { swingOf } from '../domain/swing/swing';
import { isRunning } from '../reducers/run.reducer';
import { currentAccess, currentSettings } from '../stores/current';
import { createLiveStore } from '../stores/live.store';
import { createSessionOutputs } from './sessionOutputs';
import { createSwingFeed } from './swingFeed';

const TICK_MS = 100;
// Counted in ticks, as none come while our own thread is stalled, and nor do readings.
const TICKS_TO_FAIL = 15;

/**
 * The one path that a swing takes: the feed, the sound, the mode's verdict, the live store, and
 * then the outputs. A `mode` is only data and functions of it, and never calls the session:
 *
 *   kind, workout         what the session is stored as
 *   initialRun, reducer   its state machine, built on reducers/run.reducer.js
 *   pickAt(run, ms)       what a stroke at that moment is taken for, or null if it does not count
 *   effects               for each transition, `(context, transition)`; see sessionOutputs.js
 *   selectPast(db)        optional: what its result is set against
 *
 * Settings are fixed at the start, so a session outlasts the demo or a lapse of Pro.
 */
export function createSwingSession(core, mode) {
  const { appState, clock, haptics, ids, keepAwake } = core.services;
  const settings = { ...currentSettings(core), ...(mode.workout && { sport: mode.workout.sport }) };
  const { sport, units } = settings;

  const live = createLiveStore(mode.initialRun);
  const session = {
    id: ids.next(),
    kind: mode.kind,
    workout: mode.workout,
    sport,
    startedAt: clock.now(),
    hitSpeedMps: headSpeedOf(hitAngVelOf(settings), sport),
  };
  const outputs = createSessionOutputs(core, { mode, session, settings, live });
  const { hasHits } = SESSION_KINDS[mode.kind];
  const feed = createSwingFeed(core.services, { settings, hasHits, onHit, onStroke });
  let stopWatchingApp = null;
  let isClosed = false;
  let ticker = null;
  let faultyTicks = 0;
  let nowMs = 0;
  let uncountedHitMs = null;

  // The run's time stands still while a sensor fails, so that nothing starts or is spent.
  function runAfter(action) {
    if (!feed.fault()) nowMs = clock.steadyMs();
    return mode.reducer(live.getState().run, { ...action, nowMs });
  }

  // A deadline may have passed since the last tick.
  const pickAt = (ms) => mode.pickAt(runAfter({ type: ACTIONS.tick }), ms);

  function onHit({ tMs, strength }) {
    if (!pickAt(feed.steadyMsOf(tMs))) return;
    outputs.soundboard.playHit(strength);
    if (settings.vibrate) haptics.hit();
    uncountedHitMs = feed.steadyMsOf(tMs);
  }

  function onStroke(stroke) {
    const { peakMs, soundMs } = stroke.burst;
    if (soundMs !== null) uncountedHitMs = null;

    // A stroke belongs to the moment of its peak, but one that sounded just in time counts too.
    const atMs = [peakMs, soundMs ?? peakMs].map(feed.steadyMsOf).find(pickAt);
    if (atMs === undefined) return;

    // With room for only one more, a silent stroke gives way to the hit that has sounded since.
    const action = swingActionOf(stroke, atMs);
    if (uncountedHitMs === null || mode.pickAt(runAfter(action), uncountedHitMs)) dispatch(action);
  }

  function swingActionOf(stroke, atMs) {
    const at = Math.round(clock.now() - (clock.steadyMs() - atMs));
    const swing = swingOf(stroke, { id: ids.next(), sport, pick: pickAt(atMs), at });
    return {
      type: ACTIONS.swing,
      atMs,
      swing: { ...swing, record: recordToCallFor(live.getState().records, swing, units) },
      clip: stroke.clip,
      isSure: isSurelyAStroke(stroke.burst),
      isLastDemoSwing: mode.kind === 'free' && outputs.demo.isLast('swingsLeft'),
    };
  }

  function dispatch(action) {
    const before = live.getState().run;
    const run = runAfter(action);
    if (run === before) return;

    live.getState().advance(run);
    feed.expect(mode.pickAt(run, nowMs));
    outputs.practice.enter(run.phase);
    run.transitions.forEach(outputs.actOn);
    if (isRunning(run) && !isRunning(before)) startRunning();
    if (!isRunning(run) && isRunning(before)) stopRunning();
  }

  function startRunning() {
    faultyTicks = 0;
    ticker = setInterval(tick, TICK_MS);
    keepAwake.hold();
    feed.listen();
  }

  // The feed goes on after a run that ends by itself: it guards the summary from a swinging hand.
  function stopRunning() {
    clearInterval(ticker);
    keepAwake.release();
    outputs.log.noteHalt();
  }

  function tick() {
    faultyTicks = feed.fault() ? faultyTicks + 1 : 0;
    if (faultyTicks >= TICKS_TO_FAIL) pauseFor(feed.fault());
    else if (outputs.practice.isIdle()) pauseFor('idle');
    else dispatch({ type: ACTIONS.tick });
  }

  // A stroke that is still in doubt is settled first, as it may be the one that ends the run.
  function halt(action) {
    feed.settle();
    dispatch(action);
    feed.stop();
  }

  const selectPast = async (db) => ({
    records: await selectRecords(db, sport),
    past: await mode.selectPast?.(db),
  });

  const pauseFor = (reason) => halt({ type: ACTIONS.pause, reason });

  return {
    id: session.id,
    kind: session.kind,
    hitSpeedMps: session.hitSpeedMps,
    settings,
    live,
    beganWithSpeeds: currentAccess(core).speeds,
    acceptsTouch: feed.acceptsTouch,
    practiceSec: outputs.practice.seconds,
    saveReplay: outputs.replays.save,
    start: () => dispatch({ type: ACTIONS.start }),
    skip: () => dispatch({ type: ACTIONS.skip }),
    pause: () => pauseFor(null),
    stop: () => halt({ type: ACTIONS.stop }),

    pick(pick) {
      core.stores.settings.getState().change({ picks: { ...settings.picks, [sport]: pick } });
      dispatch({ type: ACTIONS.pick, pick });
    },

    /** Loads the sounds, and then starts the run unless its mode `waitsForStart`. */
    async open() {
      stopWatchingApp = appState.subscribe((isActive) => isActive || pauseFor('away'));
      outputs.voice.warmUp();
      outputs.log.rehearse();
      core.database
        .read(selectPast)
        .then(live.setState, (error) => core.fail(FAILURES.read, error));
      await outputs.soundboard.load();

      if (isClosed || mode.waitsForStart || live.getState().run.phase !== PHASES.ready) return;
      dispatch({ type: appState.isActive() ? ACTIONS.start : ACTIONS.pause });
    },

    close() {
      isClosed = true;
      halt({ type: ACTIONS.stop });
      stopWatchingApp();
      outputs.voice.hush();
      outputs.soundboard.release();
    },
  };
}
