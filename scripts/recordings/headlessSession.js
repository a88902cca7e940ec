import { COMMON_RANGE_RAD_S, withinRange } from '../../dev/motion/motion';
import { COUNTDOWN_SEC } from '../../src/constants/session.constants';
import { openCore } from '../../src/core';
import { AUTO } from '../../src/domain/sports';
import { createEmitter } from '../../src/helpers/emitter.helper';
import { hittingMode } from '../../src/session/modes/hittingMode';
import { createSwingSession } from '../../src/session/swingSession';
import { currentSettings } from '../../src/stores/current';
import { createPhone } from '../../test/fakes/phone.fake';

/** The app's own Free Hitting with no screen, on a phone whose clock follows the samples fed to it. */
export async function openHeadlessSession({
  settings = {},
  rangeRadS = COMMON_RANGE_RAD_S,
  startMs = 0,
  services,
} = {}) {
  const turns = createEmitter();
  const accelerations = createEmitter();
  let nowMs = startMs - COUNTDOWN_SEC * 1000;
  const phone = createPhone({
    saved: { settings, entitlement: { isPro: true, lastCheckedAt: Date.now() } },
    clock: { now: Date.now, steadyMs: () => nowMs },
  });
  phone.speech.engine.state = 'missing';
  const core = await openCore({
    ...phone.services,
    gyroscope: { rangeRadS: () => rangeRadS, subscribe: turns.subscribe },
    accelerometer: { subscribe: accelerations.subscribe },
    ...services,
  });

  const session = createSwingSession(core, hittingMode('free', currentSettings(core)));
  await session.open();

  function feed({ tMs, turn, acceleration }) {
    nowMs = tMs;
    accelerations.emit({ tMs, x: acceleration.x, y: acceleration.y, z: acceleration.z });
    turns.emit({ tMs, x: turn.x, y: turn.y, z: turn.z });
  }

  return { phone, session, feed };
}

export async function swingsIn(samples, { pick = AUTO, ...options } = {}) {
  const [first, ...rest] = withinRange(samples, options.rangeRadS);
  const { session, feed } = await openHeadlessSession({ ...options, startMs: first.tMs });
  feed(first);
  session.pick(pick);
  rest.forEach(feed);
  session.close();
  return session.live.getState().swings;
}
