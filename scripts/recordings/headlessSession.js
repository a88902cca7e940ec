import { openCore } from '../../src/core';
import { createEmitter } from '../../src/helpers/emitter.helper';
import { createSwingSession } from '../../src/session/swingSession';
import { createPhone } from '../../test/fakes/phone.fake';

/**
 * The app's own swing session with no screen, on a phone whose gyroscope is `feed` and whose clock
 * follows the samples.
 */
export async function openHeadlessSession({
  settings = {},
  stroke = 'forehand',
  rangeRadS = 34.9,
  services,
} = {}) {
  const samples = createEmitter();
  let nowMs = 0;
  const phone = createPhone({
    saved: { settings },
    clock: { now: Date.now, steadyMs: () => nowMs },
  });
  const gyroscope = { rangeRadS: () => rangeRadS, subscribe: samples.subscribe };
  const core = await openCore({ ...phone.services, gyroscope, ...services });

  const session = createSwingSession(core, {
    kind: 'free',
    strokeAt: () => stroke,
    onSwing: (swing) => session.count(swing),
  });
  await session.open();
  session.pickStroke(stroke);
  session.listen();
  session.log.startPractice();

  function feed(sample) {
    nowMs = sample.tMs;
    samples.emit(sample);
  }

  return { phone, session, feed };
}

export async function swingsIn(samples, options) {
  const { session, feed } = await openHeadlessSession(options);
  samples.forEach(feed);
  await session.close();
  return session.live.getState().swings;
}
