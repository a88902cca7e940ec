import { whip } from '../../../dev/motion/strokes';
import { decodeMotion, encodeMotion } from '../../../src/domain/replay/frames';
import { replayOf } from '../../support/replays';

const { blob } = replayOf(whip());

test('2.5 s at 100 Hz take under 10 KB', () => {
  expect(decodeMotion(blob).frames.at(-1).tMs).toBe(2500);
  expect(blob.byteLength).toBeLessThan(10_000);
});

test('decoding and encoding again changes nothing', () => {
  expect(encodeMotion(decodeMotion(blob))).toEqual(blob);
});

test.each([
  ['missing', null],
  ['text', 'samples'],
  ['empty', new Uint8Array()],
  ['cut short', blob.slice(0, 900)],
  ['of a later format', blob.with(0, 3)],
  ['partly zeroed', blob.slice().fill(0, 500, 600)],
])('a blob that is %s is refused', (_, damaged) => {
  expect(decodeMotion(damaged)).toBeNull();
});
