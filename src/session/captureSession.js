import { SPORT_LABELS } from '../constants/labels.constants';
import { COUNTDOWN_SEC } from '../constants/session.constants';
import { insertReplay } from '../database/replays.sql';
import { WINDOW_MS, windowAround } from '../domain/replay/window';
import { isMuchStronger } from '../domain/swing/strokes';
import { captureReducer } from '../reducers/capture.reducer';
import { startCountdown } from './countdown';
import { watchForStillPose } from './stillPose';
import { createSwingSession } from './swingSession';

export const PATIENCE_SEC = 15;

// A silent stroke may be a backswing that is held at the top, so its stroke gets this long to come.
const HELD_BACKSWING_MS = 3000;

/** Shot Analysis: records one stroke, and saves it as a replay and as a swing. */
export function createCaptureSession(core) {
  const { services } = core;
  const session = createSwingSession(core, {
    kind: 'analysis',
    state: { phase: 'loading', secondsLeft: COUNTDOWN_SEC },
    strokeAt: (ms) => (isOpenToStrokes() && ms >= take.readyMs ? live.getState().stroke : null),
    onSwing,
    onSample,
    onBackground() {
      session.settle();
      cancel();
    },
  });
  const { live, settings } = session;
  const phase = () => live.getState().phase;
  const replayId = services.ids.next();
  let take = null;
  let cleanUps = [];

  const isOpenToStrokes = () => phase() === 'ready' || (phase() === 'following' && !take.swing.hit);

  function onSample(sample) {
    if (phase() !== 'ready' && phase() !== 'following') return;
    take.samples.push(sample);
    if (!take.swing || sample.tMs < take.untilMs) return;
    // A stronger stroke that is still waiting takes the place of this one, and moves `untilMs`.
    session.settle();
    if (sample.tMs >= take.untilMs) dispatch('windowFull');
  }

  function onSwing(swing) {
    if (take.swing && !swing.hit && !isMuchStronger(swing, take.swing)) return;
    const window = windowAround(take.samples, swing.peakMs);
    take = {
      ...take,
      swing,
      window,
      untilMs: swing.hit ? window.toMs : swing.peakMs + HELD_BACKSWING_MS,
    };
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
    return session.count(swing, {
      write: (db) => insertReplay(db, replay),
      onSaved: () => dispatch('saved'),
    });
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
      timeOutAfter(PATIENCE_SEC * 1000);
    },
    ready() {
      session.voice.say({ text: 'Ready', kind: 'call', tone: 'go' });
      session.log.startPractice();
      timeOutAfter(PATIENCE_SEC * 1000);
    },
    // Samples end this phase. The timer is for a sensor that stalls.
    following: () => timeOutAfter(HELD_BACKSWING_MS + WINDOW_MS),
    async saving() {
      session.stopListening();
      await countTake();
      if (phase() !== 'saved') dispatch('failed');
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

    async open() {
      await session.open();
      dispatch('loaded');
    },

    close() {
      cancel();
      return session.close();
    },
  };
}
