import { SPORT_LABELS } from '../constants/labels.constants';
import { COUNTDOWN_SEC } from '../constants/session.constants';
import { insertReplay } from '../database/replays.sql';
import { WINDOW_MS, windowAround } from '../domain/replay/window';
import { captureReducer } from '../reducers/capture.reducer';
import { startCountdown } from './countdown';
import { watchForStillPose } from './stillPose';
import { createSwingSession } from './swingSession';

const PATIENCE_MS = 15_000;

/** Shot Analysis: records one stroke, and saves it as a replay and as a swing. */
export function createCaptureSession(core) {
  const { services } = core;
  const session = createSwingSession(core, {
    kind: 'analysis',
    state: { phase: 'loading', stroke: 'forehand', secondsLeft: COUNTDOWN_SEC },
    strokeAt: (ms) => (phase() === 'ready' && ms >= take.readyMs ? live.getState().stroke : null),
    onSwing,
    onSample,
    onBackground: cancel,
  });
  const { live, settings } = session;
  const phase = () => live.getState().phase;
  const replayId = services.ids.next();
  let take = null;
  let cleanUps = [];

  function onSample(sample) {
    if (phase() !== 'ready' && phase() !== 'following') return;
    take.samples.push(sample);
    if (take.window && sample.tMs >= take.window.toMs) dispatch('windowFull');
  }

  function onSwing(swing) {
    take = { ...take, swing, window: windowAround(take.samples, swing.peakMs) };
    dispatch('stroke');
  }

  function onStill(up) {
    take = { up, samples: [], readyMs: services.clock.steadyMs() };
    dispatch('still');
  }

  function timeOutAfter(delayMs) {
    const timer = setTimeout(() => {
      session.settle();
      dispatch('timeUp');
    }, delayMs);
    cleanUps.push(() => clearTimeout(timer));
  }

  function countTake() {
    // Required here, as it brings in three.js, which nothing needs before the first replay.
    const { recordMotion } = require('../domain/replay/recordMotion');
    const { swing } = take;
    const replay = {
      ...swing,
      ...recordMotion({ ...take, peakMs: swing.peakMs, rangeRadS: services.gyroscope.rangeRadS() }),
      id: replayId,
      name: `${SPORT_LABELS[swing.sport]} ${swing.stroke}`,
      hand: settings.hand,
      createdAt: swing.at,
    };
    return session.count(swing, (db) => insertReplay(db, replay));
  }

  const onEntering = {
    picking: session.stopListening,
    neverStill: giveUp,
    noStroke: giveUp,
    countdown() {
      session.listen();
      cleanUps.push(startCountdown(session, () => dispatch('countedDown')));
    },
    steadying() {
      cleanUps.push(watchForStillPose(services, session, onStill));
      timeOutAfter(PATIENCE_MS);
    },
    ready() {
      session.voice.say({ text: 'Ready', kind: 'call', tone: 'go' });
      session.log.startPractice();
      timeOutAfter(PATIENCE_MS);
    },
    following: () => timeOutAfter(WINDOW_MS),
    async saving() {
      session.stopListening();
      const isRetry = live.getState().swings.length > 0;
      const isSaved = await (isRetry ? session.log.flush() : countTake());
      dispatch(isSaved ? 'saved' : 'failed');
    },
    saved: () => session.spendDemo('replaysLeft'),
  };

  function giveUp() {
    session.stopListening();
    session.voice.say({ text: 'Nothing recorded.', kind: 'note', tone: 'tick' });
  }

  function dispatch(event) {
    const next = captureReducer(phase(), event);
    if (next === phase()) return;
    cleanUps.forEach((cleanUp) => cleanUp());
    cleanUps = [];
    live.setState({ phase: next });
    onEntering[next]?.();
  }

  function cancel() {
    dispatch('cancel');
  }

  return {
    ...session,
    replayId,
    cancel,
    start: () => dispatch('start'),
    retry: () => dispatch('retry'),

    async open() {
      await session.open();
      dispatch('loaded');
    },

    pickStroke(stroke) {
      live.setState({ stroke });
      session.expectStroke(stroke);
    },

    close() {
      cancel();
      dispatch('retry');
      return session.close();
    },
  };
}
