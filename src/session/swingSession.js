import { FAILURES } from '../constants/failures.constants';
import { selectRecords } from '../database/swings.sql';
import { dateOf } from '../domain/progress/dates';
import { createSwingDetector } from '../domain/swing/detector';
import { hasHits } from '../domain/swing/summary';
import { currentAccess, currentSettings } from '../stores/current';
import { createLiveStore } from '../stores/live.store';
import { createMotionSensor } from './motionSensor';
import { createSessionLog } from './sessionLog';
import { createSoundboard } from './soundboard';
import { createVoice } from './voice';

const STILL_FOR_TOUCH_MS = 300;

/**
 * The one path that a swing takes: gyroscope, detector, sound, live store, database.
 * Free Hitting, Rally, workouts and capture each drive it as a `mode`:
 *
 *   kind, workout      what the session is stored as
 *   state              the mode's own fields in the live store
 *   strokeAt(ms)       the stroke that counts at a moment on the steady clock, or null
 *   onSwing(swing)     a stroke at such a moment; the mode passes it to `count`
 *   onSample(sample)   optional
 *   onBackground()     the phone was locked, or another app came up
 *
 * Settings and access are fixed at the start, so a session outlasts the demo or a lapse of Pro.
 * Only the day's goal, and Pro that arrives late, are read again.
 */
export function createSwingSession(core, mode) {
  const { services, database, stores, fail } = core;
  const { appState, clock, gyroscope, haptics, ids, keepAwake } = services;
  const settings = { ...currentSettings(core), ...(mode.workout && { sport: mode.workout.sport }) };
  const access = currentAccess(core);

  const live = createLiveStore(mode.state);
  const soundboard = createSoundboard(core, settings);
  const voice = createVoice(services, soundboard.playTone);
  const log = createSessionLog(core, { kind: mode.kind, workout: mode.workout, onGoalMet });
  const sensor = createMotionSensor(services, { onSample, onHealth });
  const detector = createSwingDetector({
    settings,
    rangeRadS: gyroscope.rangeRadS(),
    hasHits: hasHits(mode.kind),
    onHit,
    onSwing,
  });
  let isOpen = false;
  let isListening = false;
  let isPractising = false;
  let stopWatchingApp = null;

  function onSample(sample) {
    detector.push(sample);
    mode.onSample?.(sample);
  }

  function onHit({ tMs, strength }) {
    if (!mode.strokeAt(sensor.steadyMsOf(tMs))) return;
    soundboard.playHit(strength);
    haptics.hit();
  }

  // A stroke belongs to the moment of its peak, but one that sounded just in time counts too.
  function onSwing(detected) {
    const steadyMs = [detected.peakMs, detected.soundMs ?? detected.peakMs]
      .map(sensor.steadyMsOf)
      .find((ms) => mode.strokeAt(ms));
    if (steadyMs === undefined) return;

    const at = Math.round(clock.now() - (clock.steadyMs() - steadyMs));
    const stroke = mode.strokeAt(steadyMs);
    mode.onSwing({
      ...detected,
      id: ids.next(),
      sport: settings.sport,
      stroke,
      steadyMs,
      at,
      date: dateOf(at),
    });
  }

  function onHealth(sensorHealth) {
    if (sensorHealth === live.getState().sensorHealth) return;
    live.setState({ sensorHealth });
    if (sensorHealth === 'stalled') detector.settle();
  }

  function onGoalMet() {
    soundboard.playTone('chime');
    stores.reminder.getState().refresh();
  }

  /** For a session that ends by itself. The player may swing on, so the sensor still guards. */
  function endPractice() {
    if (!isPractising) return;
    isPractising = false;
    detector.settle();
    keepAwake.release();
    log.stopPractice();
  }

  function stopListening() {
    if (!isListening) return;
    isListening = false;
    endPractice();
    sensor.stop();
  }

  return {
    settings,
    live,
    voice,
    log,
    stopListening,
    showsSpeeds: mode.kind === 'rally' ? access.rallySpeeds : access.speeds,
    playTone: soundboard.playTone,
    endPractice,
    settle: detector.settle,
    stillForMs: sensor.stillForMs,

    /** Resolves once the sounds are ready, to whether the player is still there to start. */
    async open() {
      isOpen = true;
      stopWatchingApp = appState.subscribe((isActive) => {
        if (!isActive) mode.onBackground();
      });
      voice.warmUp();
      database.read(selectRecords).then(
        (records) => live.setState({ recordToBeat: records[settings.sport] ?? null }),
        (error) => fail(FAILURES.read, error),
      );
      await soundboard.load();
      return isOpen && appState.isActive();
    },

    listen() {
      if (isListening) return;
      isListening = true;
      isPractising = true;
      keepAwake.hold();
      sensor.start();
    },

    pickStroke(stroke) {
      detector.expect(stroke);
      live.setState({ stroke });
    },

    /** Resolves after the first try at saving the swing. */
    count(swing, alongside) {
      live.getState().addSwing(swing);
      return log.addSwing(swing, alongside);
    },

    /** Spends one of a demo counter, unless under Pro. Returns whether that was its last. */
    spendDemo(counter) {
      if (access.isPro || currentAccess(core).isPro) return false;
      stores.allowance.getState().spend(counter);
      return stores.allowance.getState().allowance[counter] === 0;
    },

    /** A gripping hand touches the screen all the time, so controls act only on a still phone. */
    isStill: () => !isListening || sensor.isSilent() || sensor.stillForMs() >= STILL_FOR_TOUCH_MS,

    close() {
      isOpen = false;
      stopListening();
      stopWatchingApp();
      voice.hush();
      soundboard.release();
      return log.flush();
    },
  };
}
