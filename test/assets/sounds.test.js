import { readFileSync } from 'node:fs';
import { max } from 'd3-array';
import { range, sum } from '../../src/domain/math';
import { BUILT_IN_SOUNDS, clipOf } from '../../src/domain/sound/sounds';
import { STRENGTHS } from '../../src/domain/swing/speed';

const SAMPLES_PER_MS = 48;
const WAV_HEADER_BYTES = 44;

function levelsOf(clip) {
  const data = readFileSync(`assets/sounds/${clip.id}.wav`).subarray(WAV_HEADER_BYTES);
  return range(data.length / 2).map((index) => Math.abs(data.readInt16LE(2 * index)) / 32_767);
}

describe.each(BUILT_IN_SOUNDS)('$name', (sound) => {
  const clips = STRENGTHS.map((strength) => levelsOf(clipOf(sound, strength)));

  test('is loud within 5 ms of its start', () => {
    const starts = clips.map((levels) => Math.max(...levels.slice(0, 5 * SAMPLES_PER_MS)));
    expect(Math.min(...starts)).toBeGreaterThan(0.4);
  });

  test('is at 48 kHz, which Android plays without converting', () => {
    expect(readFileSync(`assets/sounds/${sound.id}-hard.wav`).readUInt32LE(24)).toBe(48_000);
  });

  test('has died away by the time that it is rewound', () => {
    const tails = clips.map((levels) =>
      max(levels.slice(clipOf(sound, 'hard').lengthMs * SAMPLES_PER_MS)),
    );

    expect(Math.max(...tails)).toBeLessThan(0.01);
  });

  test('grows louder from soft to hard', () => {
    const [soft, medium, hard] = clips.map(sum);
    expect(medium).toBeGreaterThan(soft);
    expect(hard).toBeGreaterThan(medium);
  });
});
