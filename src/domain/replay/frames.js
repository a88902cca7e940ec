import { clamp, range } from '../math';
import { FRAME_MS } from '../motion/trace';

// A replay's frames as a blob. docs/stored-data.md has the layout.
const FORMAT = 1;
const HEADER_WORDS = 2;
const FRAME_WORDS = 8;
const WORD_BYTES = 2;
const WORD_MAX = 32_767;
const STEPS_PER_RAD_S = 200;

/** Each frame is `{ tMs, orientation: [x, y, z, w], turnRate: { x, y, z } }`. */
export function encodeFrames(frames) {
  const words = [
    FORMAT,
    frames.length,
    ...frames.flatMap(({ tMs, orientation, turnRate: { x, y, z } }) => [
      tMs,
      ...orientation.map((part) => part * WORD_MAX),
      ...[x, y, z].map((rate) => rate * STEPS_PER_RAD_S),
    ]),
  ];

  const view = new DataView(new ArrayBuffer(words.length * WORD_BYTES));
  words.forEach((word, index) =>
    view.setInt16(index * WORD_BYTES, clamp(Math.round(word), -WORD_MAX, WORD_MAX), true),
  );
  return new Uint8Array(view.buffer);
}

const isWhole = (frame, index) =>
  frame.tMs === index * FRAME_MS && Math.abs(Math.hypot(...frame.orientation) - 1) < 0.001;

/** Null if the blob is damaged, or in a format that this release does not know. */
export function decodeFrames(blob) {
  if (!ArrayBuffer.isView(blob)) return null;
  const view = new DataView(blob.buffer, blob.byteOffset, blob.byteLength);
  const words = range(Math.floor(blob.byteLength / WORD_BYTES)).map((index) =>
    view.getInt16(index * WORD_BYTES, true),
  );
  const [format, count] = words;
  if (format !== FORMAT || count < 1 || words.length !== HEADER_WORDS + count * FRAME_WORDS) {
    return null;
  }

  const frames = range(count).map((index) => {
    const start = HEADER_WORDS + index * FRAME_WORDS;
    const [tMs, ...rest] = words.slice(start, start + FRAME_WORDS);
    const [x, y, z] = rest.slice(4).map((word) => word / STEPS_PER_RAD_S);
    return {
      tMs,
      orientation: rest.slice(0, 4).map((word) => word / WORD_MAX),
      turnRate: { x, y, z },
    };
  });
  return frames.every(isWhole) ? frames : null;
}
