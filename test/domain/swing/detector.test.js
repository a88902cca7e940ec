import * as fc from 'fast-check';
import { holdStill, inSequence, repeated, samplesOf } from '../../../dev/motion/motion';
import { dink, flick, slowPush, volley, whip } from '../../../dev/motion/strokes';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import { createSwingDetector } from '../../../src/domain/swing/detector';

function detect(samples, { stroke = 'forehand', rangeRadS = 34.9, ...settings } = {}) {
  const hits = [];
  const swings = [];
  const detector = createSwingDetector({
    settings: { ...DEFAULT_SETTINGS, ...settings },
    rangeRadS,
    onHit: (hit) => hits.push(hit),
    onSwing: (swing) => swings.push(swing),
  });
  detector.expect(stroke);
  samples.forEach(detector.push);
  detector.settle();
  return { hits, swings };
}

const detectIn = (motion, options) =>
  detect(samplesOf(inSequence(motion, holdStill(3000)), options), options);

describe('counting', () => {
  test.each(['forehand', 'backhand', 'serve'])(
    'a %s with its backswing and recovery counts once',
    (shape) => {
      expect(detectIn(whip(shape)).swings).toHaveLength(1);
    },
  );

  test('twenty alternating volleys 1.5 s apart count twenty', () => {
    expect(detectIn(repeated(20, 1500, volley), { stroke: 'volley' }).swings).toHaveLength(20);
  });

  test('volleys on the weaker side count too', () => {
    const volleys = repeated(20, 1500, (index) => flick(index % 2 ? -6.5 : 10, 300));
    expect(detectIn(volleys, { stroke: 'volley' }).swings).toHaveLength(20);
  });

  test('twenty slow pushes count twenty', () => {
    expect(detectIn(repeated(20, 1500, () => slowPush())).swings).toHaveLength(20);
  });

  test('two swings a second all count', () => {
    expect(detectIn(repeated(10, 500, () => flick(18, 300))).swings).toHaveLength(10);
  });

  test('a rally that never slows to 2 rad/s still counts each stroke', () => {
    const strokes = repeated(6, 1200, () => flick(14, 500));
    const flowing = { ...strokes, at: (tMs) => ({ ...strokes.at(tMs), y: 4.5 }) };
    expect(detectIn(flowing).swings).toHaveLength(6);
  });

  test.each([
    [18, 19],
    [17, 28],
  ])('a stroke with humps of %i and %i rad/s counts and sounds once', (first, second) => {
    const { swings, hits } = detectIn(inSequence(flick(first, 220), flick(second, 220)));
    expect(swings).toHaveLength(1);
    expect(hits).toHaveLength(1);
  });

  test.each(['forehand', 'serve'])(
    'a hard hitter’s first %s does not count its backswing',
    (shape) => {
      expect(detectIn(whip(shape, 34)).swings).toMatchObject([{ hit: true }]);
    },
  );

  test('a stroke still sounds after a backswing so fast that it counted', () => {
    expect(detectIn(inSequence(flick(-15, 300), flick(30, 300))).hits).toHaveLength(1);
  });

  test('a push between whips is not lost to their backswings and recoveries', () => {
    const strokeAt = (peak) =>
      inSequence(
        flick(-0.4 * peak, 700),
        holdStill(150),
        flick(peak, 400),
        holdStill(350),
        flick(-0.4 * peak, 700),
      );
    expect(
      detectIn(repeated(9, 2300, (index) => strokeAt(index % 2 ? 7 : 24))).swings,
    ).toHaveLength(9);
  });

  test('a brisk backhand between stronger forehands counts', () => {
    expect(
      detectIn(repeated(5, 1200, (index) => flick(index % 2 ? -13 : 18, 400))).swings,
    ).toHaveLength(5);
  });

  test('a hard hitter’s fast recovery does not count', () => {
    expect(
      detectIn(inSequence(flick(30, 300), holdStill(400), flick(-14, 400))).swings,
    ).toHaveLength(1);
  });

  test.each([
    ['dink', 1],
    ['forehand', 0],
  ])('a turn of 3.6 rad/s as a %s counts %i', (stroke, count) => {
    expect(detectIn(dink(), { stroke }).swings).toHaveLength(count);
  });

  test('a knock leaves no swing and no sound', () => {
    expect(detectIn(flick(40, 45), { rateHz: 416 })).toEqual({ hits: [], swings: [] });
  });

  test('a whip counts within 150 ms of its peak', () => {
    const [{ countedMs, peakMs }] = detectIn(whip()).swings;
    expect(countedMs - peakMs).toBeLessThanOrEqual(150);
  });

  test('a slow push counts within 2 s of its peak', () => {
    const [{ countedMs, peakMs }] = detectIn(slowPush()).swings;
    expect(countedMs - peakMs).toBeLessThanOrEqual(2000);
  });

  test('strokes on either side of a long gap in the samples are not joined', () => {
    const rising = samplesOf(flick(20, 400)).filter(({ tMs }) => tMs >= 120 && tMs <= 200);
    const later = rising.map((sample) => ({ ...sample, tMs: sample.tMs + 5000 }));
    expect(detect([...rising, ...later]).swings).toHaveLength(2);
  });

  test('the count is exact at any rate, with gaps, in either hand and either grip', () => {
    const peaks = fc.array(fc.double({ min: 8, max: 36, noNaN: true }), {
      minLength: 1,
      maxLength: 6,
    });
    const sign = fc.constantFrom(1, -1);
    const sensor = fc.record({
      rateHz: fc.constantFrom(50, 69, 100, 172, 416),
      gapMs: fc.integer({ min: 0, max: 50 }),
      gapEveryMs: fc.integer({ min: 300, max: 900 }),
    });

    fc.assert(
      fc.property(
        peaks,
        sign,
        sign,
        sensor,
        (peaksRadS, hand, grip, { rateHz, gapMs, gapEveryMs }) => {
          const motion = repeated(peaksRadS.length, 3000, (index) =>
            whip('forehand', peaksRadS[index]),
          );
          const samples = samplesOf(motion, { rateHz })
            .filter(({ tMs }) => tMs % gapEveryMs >= gapMs)
            .map(({ tMs, x, y, z }) => ({ tMs, x: x * grip, y: y * hand, z: z * hand * grip }));

          expect(detect(samples).swings).toHaveLength(peaksRadS.length);
        },
      ),
    );
  });
});

describe('hits', () => {
  test.each([
    ['tennis', 'starter', 1, 16],
    ['tennis', 'club', 1, 22],
    ['tennis', 'advanced', 1, 30],
    ['tennis', 'tour', 1, 40],
    ['padel', 'tour', 1, 18 / 0.38],
    ['pickleball', 'tour', 1, 15 / 0.32],
    ['tennis', 'starter', 1.25, 12.8],
  ])(
    '%s at %s level and sensitivity %d sounds from %d rad/s',
    (sport, level, sensitivity, radS) => {
      const hitsAt = (peak) =>
        detectIn(flick(peak, 400), { sport, level, sensitivity, rangeRadS: 70 }).hits.length;
      expect([hitsAt(radS - 0.1), hitsAt(radS + 0.1)]).toEqual([0, 1]);
    },
  );

  test('a saturated swing is a hit at any level', () => {
    const { swings } = detectIn(flick(25, 400), { level: 'tour', rangeRadS: 17.45 });
    expect(swings).toMatchObject([{ saturated: true, hit: true }]);
  });

  test('a hit that only clipping makes does not sound after its peak', () => {
    const [wrist, arm] = [flick(17, 400), flick(18, 560)];
    const motion = {
      durationMs: 560,
      at: (tMs) => ({ x: arm.at(tMs).x, y: wrist.at(tMs).x, z: wrist.at(tMs).x }),
    };
    const [{ soundMs, peakMs }] = detectIn(motion, { level: 'tour', rangeRadS: 17.45 }).swings;
    expect(soundMs).toBe(peakMs);
  });

  test('a turn that is faster than the range, but on no single axis, is not saturated', () => {
    const { at, durationMs } = flick(15, 400);
    const diagonal = { durationMs, at: (tMs) => ({ ...at(tMs), y: at(tMs).x }) };
    expect(detectIn(diagonal, { rangeRadS: 17.45 }).swings).toMatchObject([{ saturated: false }]);
  });

  test.each([
    [19, 'soft'],
    [19.5, 'medium'],
    [25.5, 'medium'],
    [26, 'hard'],
  ])('a dynamic hit at %d rad/s is %s', (peak, strength) => {
    expect(detectIn(flick(peak, 400), { dynamicHit: true }).hits).toMatchObject([{ strength }]);
  });

  test('a dynamic hit sounds one sample after the peak', () => {
    const [{ soundMs, peakMs }] = detectIn(whip(), { dynamicHit: true, rateHz: 100 }).swings;
    expect(soundMs - peakMs).toBe(10);
  });

  test('in any motion, each sound is one counted swing and comes no later than its peak', () => {
    const turn = fc.tuple(fc.integer({ min: -34, max: 34 }), fc.integer({ min: 20, max: 700 }));

    fc.assert(
      fc.property(fc.array(turn, { minLength: 1 }), (turns) => {
        const { hits, swings } = detectIn(inSequence(...turns.map((each) => flick(...each))));
        const inTime = swings.filter(({ hit, soundMs, peakMs }) => hit && soundMs <= peakMs);

        expect(inTime.map(({ soundMs }) => soundMs)).toEqual(hits.map(({ tMs }) => tMs));
      }),
    );
  });
});

test.each([
  ['tennis', 11, 14.85],
  ['padel', 7.6, 8.74],
  ['pickleball', 6.4, 6.72],
])('20 rad/s in %s is %d m/s at the head and %d for the ball', (sport, head, ball) => {
  expect(detectIn(flick(20, 400), { sport }).swings).toMatchObject([
    { headSpeedMs: expect.closeTo(head), ballSpeedMs: expect.closeTo(ball) },
  ]);
});
