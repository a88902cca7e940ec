import { holdStill, inSequence, repeated } from '../../../dev/motion/motion';
import { flick, raiseToRead, twirl } from '../../../dev/motion/moves';
import { dink, slowPush, volley, whip } from '../../../dev/motion/strokes';
import { swingsOf } from '../../support/detection';

const delayOf = ({ timing }) => timing.countedMs - timing.peakMs;

/** Flicks of 400 ms, each `[peak, startMs]`. One of 15.7 rad/s turns the arm half way round. */
const flicks = (...parts) =>
  inSequence(
    ...parts.flatMap(([peak, startMs], index) => [
      holdStill(index === 0 ? startMs : startMs - parts[index - 1][1] - 400),
      flick(peak, 400),
    ]),
  );

describe('a stroke carries the hand', () => {
  test.each([
    ['a twirl', twirl()],
    ['raising the phone to read it', raiseToRead()],
    ['a turn of the wrist', flick(12, 400, 0.12)],
    ['a walker’s arm', flick(4.6, 600, 0.55)],
  ])('%s is no swing', async (_, motion) => {
    expect(await swingsOf(motion)).toEqual([]);
  });

  test('a slow push counts, in silence', async () => {
    expect(await swingsOf(slowPush())).toMatchObject([{ hit: false }]);
  });

  test('a fast flick from the wrist sounds', async () => {
    expect(await swingsOf(flick(19, 200, 0.12))).toMatchObject([{ hit: true }]);
  });

  test.each([
    ['dink', 1],
    ['auto', 0],
  ])('a dink under the pick "%s" counts %i', async (pick, count) => {
    expect(await swingsOf(dink(), { pick })).toHaveLength(count);
  });
});

describe('a much weaker burst close to a stroke is its wind-up or its tail', () => {
  test.each([
    ['before', inSequence(flick(8, 200), holdStill(500), flick(20, 200))],
    [
      'after',
      inSequence(flick(20, 160), holdStill(500), flick(-8, 400), holdStill(100), flick(8, 200)),
    ],
  ])('one just %s it does not count', async (_, motion) => {
    expect(await swingsOf(motion)).toMatchObject([{ hit: true }]);
  });

  test('a weaker stroke beside a stronger one counts', async () => {
    const uneven = repeated(6, 1500, (index) =>
      index % 2 ? whip('backhand', 12) : whip('forehand', 24),
    );

    expect(await swingsOf(uneven)).toHaveLength(6);
  });
});

describe('a weaker burst that travels away from a stroke is its way back', () => {
  test.each(['forehand', 'backhand', 'serve'])(
    'a %s with its backswing and recovery counts once',
    async (shape) => {
      expect(await swingsOf(whip(shape, 34))).toHaveLength(1);
    },
  );

  test('a recovery after a held finish does not count', async () => {
    expect(await swingsOf(flicks([12, 0], [-10, 2500]))).toHaveLength(1);
  });

  test('a push between whips is not lost to their backswings', async () => {
    expect(
      await swingsOf(repeated(9, 2300, (index) => (index % 2 ? slowPush() : whip()))),
    ).toHaveLength(9);
  });

  test.each([
    ['volley', volley],
    ['dink', dink],
  ])('twenty %ss on alternate sides count twenty', async (pick, motionAt) => {
    expect(await swingsOf(repeated(20, 1500, motionAt), { pick })).toHaveLength(20);
  });
});

describe('a stroke counts when its follow-through is in', () => {
  test.each([
    ['a hit', whip()],
    ['a silent stroke that pulls hard', flick(15, 400)],
  ])('%s counts 400 ms after its peak', async (_, motion) => {
    expect((await swingsOf(motion)).map(delayOf)).toEqual([400]);
  });

  test('a first slow push waits to show that it was no backswing, and those like it do not', async () => {
    expect((await swingsOf(repeated(3, 2000, () => slowPush()))).map(delayOf)).toEqual([
      1600, 400, 400,
    ]);
  });
});
