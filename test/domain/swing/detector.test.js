import * as fc from 'fast-check';
import {
  holdStill,
  inSequence,
  mirrored,
  onArm,
  repeated,
  samplesOf,
  turnedOver,
} from '../../../dev/motion/motion';
import { drop, flick } from '../../../dev/motion/moves';
import { SHAPES } from '../../../dev/motion/shapes';
import { slowPush, whip } from '../../../dev/motion/strokes';
import { openHeadlessSession, swingsIn } from '../../../scripts/recordings/headlessSession';
import { samplesAround, swingsOf } from '../../support/detection';

test('a dropped phone leaves no swing', async () => {
  expect(await swingsOf(drop())).toEqual([]);
});

test('a phone that flies out of the hand in a push leaves no swing', async () => {
  const [{ timing }] = await swingsIn(samplesOf(slowPush()));
  const untilItSlips = { ...slowPush(), durationMs: timing.peakMs + 20 };

  expect(await swingsOf(inSequence(untilItSlips, drop()))).toEqual([]);
});

test('a whip after a drop counts', async () => {
  expect(await swingsOf(inSequence(drop(), holdStill(1500), whip()))).toMatchObject([
    { hit: true },
  ]);
});

test('the count is exact at any rate, with gaps, in either hand and either grip', async () => {
  const peaks = fc.array(fc.double({ min: 10, max: 36, noNaN: true }), {
    minLength: 1,
    maxLength: 6,
  });
  const grips = fc.subarray([mirrored, turnedOver]);
  const sensor = fc.record({
    rateHz: fc.constantFrom(50, 69, 100, 172, 416),
    gapMs: fc.integer({ min: 0, max: 50 }),
    gapEveryMs: fc.integer({ min: 300, max: 900 }),
  });

  async function countsExactly(peaksRadS, changes, { rateHz, gapMs, gapEveryMs }) {
    const motion = repeated(peaksRadS.length, 3500, (index) => whip('forehand', peaksRadS[index]));
    const samples = samplesAround(motion, { rateHz })
      .filter(({ tMs }) => tMs % gapEveryMs >= gapMs)
      .map((sample) => changes.reduce((changed, change) => change(changed), sample));

    expect(await swingsIn(samples)).toHaveLength(peaksRadS.length);
  }

  await fc.assert(fc.asyncProperty(peaks, grips, sensor, countsExactly), { numRuns: 50 });
});

describe('hits', () => {
  test.each([
    ['tennis', 'starter', 1, 16],
    ['tennis', 'club', 1, 22],
    ['tennis', 'advanced', 1, 30],
    ['tennis', 'tour', 1, 40],
    ['padel', 'starter', 1, 14.21],
    ['padel', 'club', 1, 19.89],
    ['padel', 'tour', 1, 47.37],
    ['pickleball', 'advanced', 1, 28.13],
    ['pickleball', 'tour', 1, 46.88],
    ['tennis', 'starter', 1.25, 12.8],
  ])(
    '%s at %s level and sensitivity %d sounds from %d rad/s',
    async (sport, level, sensitivity, radS) => {
      const justUnderAndOver = repeated(2, 3000, (index) =>
        flick(radS + (index ? 0.1 : -0.1), 400),
      );

      expect(
        await swingsOf(justUnderAndOver, { sport, level, sensitivity, rangeRadS: 70 }),
      ).toMatchObject([{ hit: false }, { hit: true }]);
    },
  );

  test('a saturated swing is a hit at any level', async () => {
    expect(await swingsOf(flick(25, 400), { level: 'tour', rangeRadS: 17.45 })).toMatchObject([
      { saturated: true, hit: true },
    ]);
  });

  test.each([
    [19.5, false],
    [19.7, true],
  ])('%d rad/s on a range of 20 is saturated: %s', async (peak, saturated) => {
    expect(await swingsOf(flick(peak, 400), { rangeRadS: 20 })).toMatchObject([{ saturated }]);
  });

  test('a hit that only clipping makes does not sound after its peak', async () => {
    const [wrist, arm] = [flick(17, 400), flick(18, 560)].map(
      ({ at }) =>
        (tMs) =>
          at(tMs).turn.x,
    );
    const motion = onArm({
      durationMs: 560,
      turnAt: (tMs) => ({ x: arm(tMs), y: wrist(tMs), z: wrist(tMs) }),
    });

    const [{ timing }] = await swingsOf(motion, { level: 'tour', rangeRadS: 17.45 });

    expect(timing.soundMs).toBe(timing.peakMs);
  });

  test('a turn that is faster than the range, but on no single axis, is not saturated', async () => {
    const { at, durationMs } = flick(15, 400);
    const diagonal = onArm({
      durationMs,
      turnAt: (tMs) => ({ ...at(tMs).turn, y: at(tMs).turn.x }),
    });

    expect(await swingsOf(diagonal, { rangeRadS: 17.45 })).toMatchObject([{ saturated: false }]);
  });

  test.each([
    [19, 'tennis-soft'],
    [19.5, 'tennis-medium'],
    [25.5, 'tennis-medium'],
    [26, 'tennis-hard'],
  ])('a dynamic hit at %d rad/s plays %s', async (peak, sound) => {
    expect((await play(flick(peak, 400), { dynamicHit: true })).sounds).toEqual([sound]);
  });

  test('a dynamic hit sounds one sample after the peak', async () => {
    const [{ timing }] = await swingsOf(whip(), { dynamicHit: true, rateHz: 100 });

    expect(timing.soundMs - timing.peakMs).toBe(10);
  });

  test('in any motion, each sound is one counted swing', async () => {
    const turn = fc.tuple(fc.integer({ min: -34, max: 34 }), fc.integer({ min: 20, max: 700 }));

    await fc.assert(
      fc.asyncProperty(fc.array(turn, { minLength: 1 }), async (turns) => {
        const { sounds, swings } = await play(inSequence(...turns.map((each) => flick(...each))));

        expect(swings.filter(({ hit }) => hit)).toHaveLength(sounds.length);
      }),
    );
  });

  test('any whip sounds no later than its peak', async () => {
    const anyWhip = fc.tuple(
      fc.constantFrom(...Object.keys(SHAPES)),
      fc.integer({ min: 17, max: 45 }),
    );

    await fc.assert(
      fc.asyncProperty(anyWhip, async (how) => {
        const [{ timing }] = await swingsOf(whip(...how));

        expect(timing.soundMs).toBeLessThanOrEqual(timing.peakMs);
      }),
      { numRuns: 40 },
    );
  });
});

test.each([
  ['tennis', 11, 14.85],
  ['padel', 7.6, 8.74],
  ['pickleball', 6.4, 6.72],
])('20 rad/s in %s is %d m/s at the head and %d for the ball', async (sport, head, ball) => {
  expect(await swingsOf(flick(20, 400), { sport })).toMatchObject([
    { headSpeedMps: expect.closeTo(head), ballSpeedMps: expect.closeTo(ball) },
  ]);
});

async function play(motion, settings) {
  const { phone, session, feed } = await openHeadlessSession({ settings });
  samplesAround(motion).forEach(feed);
  session.close();
  return { sounds: phone.sounds.hits(), swings: session.live.getState().swings };
}
