import { clamp, range } from '../math';
import { FRAME_MS } from '../motion/trace';
import { scaled } from '../motion/vector';

// A replay's motion as a blob of 16-bit words. docs/stored-data.md has the layouts.
const FORMAT = 2;
const LAYOUTS = { 1: { headerWords: 2, frameWords: 8 }, 2: { headerWords: 3, frameWords: 11 } };

const WORD_BYTES = 2;
const WORD_MAX = 32_767;
const STEPS_PER_RAD_S = 200;
const STEPS_PER_M = 1000;

const wordsOf = ({ x, y, z }, steps) => [x * steps, y * steps, z * steps];

const vectorOf = ([x, y, z], steps) => scaled({ x, y, z }, 1 / steps);

/** `frames` are those of a trace. Their times are stored from the first one's. */
export function encodeMotion({ frames, contactIndex }) {
  const words = [
    FORMAT,
    frames.length,
    contactIndex,
    ...frames.flatMap(({ orientation, turn, hand }, index) => [
      index * FRAME_MS,
      ...wordsOf(orientation, WORD_MAX),
      orientation.w * WORD_MAX,
      ...wordsOf(turn, STEPS_PER_RAD_S),
      ...wordsOf(hand, STEPS_PER_M),
    ]),
  ];
  const view = new DataView(new ArrayBuffer(words.length * WORD_BYTES));
  words.forEach((word, index) =>
    view.setInt16(index * WORD_BYTES, clamp(Math.round(word), -WORD_MAX, WORD_MAX), true),
  );
  return new Uint8Array(view.buffer);
}

const frameOf = ([tMs, ...words]) => ({
  tMs,
  orientation: { ...vectorOf(words, WORD_MAX), w: words[3] / WORD_MAX },
  turn: vectorOf(words.slice(4), STEPS_PER_RAD_S),
  hand: words.length > 7 ? vectorOf(words.slice(7), STEPS_PER_M) : null,
});

const isWhole = ({ tMs, orientation }, index) =>
  tMs === index * FRAME_MS && Math.abs(Math.hypot(...Object.values(orientation)) - 1) < 0.001;

/**
 * `{ frames, contactIndex }`, or null if the blob is damaged or of an unknown format. In format 1
 * `contactIndex` and each `hand` are null.
 */
export function decodeMotion(blob) {
  if (!ArrayBuffer.isView(blob)) return null;
  const view = new DataView(blob.buffer, blob.byteOffset, blob.byteLength);
  const words = range(Math.floor(blob.byteLength / WORD_BYTES)).map((index) =>
    view.getInt16(index * WORD_BYTES, true),
  );
  if (!LAYOUTS[words[0]]) return null;

  const { headerWords, frameWords } = LAYOUTS[words[0]];
  const [, count, contactIndex = null] = words.splice(0, headerWords);
  if (!(count > 0) || words.length !== count * frameWords) return null;

  const frames = range(count).map((index) =>
    frameOf(words.slice(index * frameWords, (index + 1) * frameWords)),
  );
  return frames.every(isWhole) ? { frames, contactIndex } : null;
}
