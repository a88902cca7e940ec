import { COUNTDOWN_SEC } from '../constants/session.constants';
import { ballSpeedInWords, recordInWords } from '../helpers/words.helper';
import { newRecordOf } from '../stores/live.store';
import { startCountdown } from './countdown';
import { createSwingSession } from './swingSession';

const DEMO_OVER = { text: 'That was your last demo swing.', kind: 'call', tone: 'chime' };

/**
 * Free Hitting (`kind` "free") or Rally ("rally").
 * Its phases: loading, countdown, swinging, paused, summary, and spent when the demo runs out.
 */
export function createHittingSession(core, kind) {
  const session = createSwingSession(core, {
    kind,
    state: { phase: 'loading', secondsLeft: COUNTDOWN_SEC },
    strokeAt: (ms) => picks.findLast((pick) => pick.fromMs <= ms)?.stroke ?? null,
    onSwing,
    onBackground: pause,
  });
  const { live, settings, voice } = session;
  const isIn = (...phases) => phases.includes(live.getState().phase);
  // The strokes picked since the countdown. A slow swing can be counted after the next pick.
  let picks = [];
  let cancelCountdown = null;

  function countFromNow() {
    picks.push({ stroke: live.getState().stroke, fromMs: core.services.clock.steadyMs() });
  }

  function announce(swing, cueKind) {
    if (newRecordOf(live.getState()) === swing) {
      voice.say({ text: recordInWords(swing, settings.units), kind: cueKind, tone: 'chime' });
    } else if (settings.speakSpeed) {
      voice.say({ text: ballSpeedInWords(swing, settings.units), kind: cueKind });
    }
  }

  function onSwing(swing) {
    session.count(swing);
    if (kind === 'rally') return;

    const wasLast = session.spendDemo('swingsLeft');
    announce(swing, wasLast ? 'call' : 'count');
    if (wasLast) {
      picks = [];
      live.setState({ phase: 'spent' });
      session.endPractice();
      voice.say(DEMO_OVER);
    }
  }

  function halt(phase) {
    cancelCountdown?.();
    // This settles a waiting stroke, which may be the one that ends the demo.
    session.stopListening();
    picks = [];
    if (!isIn('spent')) live.setState({ phase });
  }

  function pause() {
    if (isIn('countdown', 'swinging')) halt('paused');
    else session.stopListening();
  }

  function resume() {
    if (!isIn('loading', 'paused', 'summary')) return;
    live.setState({ phase: 'countdown' });
    session.listen();
    cancelCountdown = startCountdown(session, () => {
      live.setState({ phase: 'swinging' });
      session.playTone('go');
      session.log.startPractice();
      countFromNow();
    });
  }

  return {
    ...session,
    pause,
    resume,
    stop: () => halt('summary'),

    async open() {
      const canStart = await session.open();
      if (!isIn('loading')) return;
      if (canStart) resume();
      else halt('paused');
    },

    pickStroke(stroke) {
      session.pickStroke(stroke);
      if (isIn('swinging')) countFromNow();
    },

    close() {
      cancelCountdown?.();
      return session.close();
    },
  };
}
