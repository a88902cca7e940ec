import { readFileSync } from 'node:fs';
import { SAMPLE_RATE_HZ } from '../../scripts/sounds/synth';
import { range, sum } from '../../src/domain/math';
import { BUILT_IN_SOUNDS, clipOf } from '../../src/domain/sound/sounds';
import { STRENGTHS } from '../../src/domain/swing/speed';

const WAV_HEADER_BYTES = 44;

function levelsOf(clip) {
  const data = readFileSync(`assets/sounds/${clip.id}.wav`).subarray(WAV_HEADER_BYTES);
  return range(data.length / 2).map((index) => Math.abs(data.readInt16LE(2 * index)) / 32_767);
}

describe.each(BUILT_IN_SOUNDS)('$name', (sound) => {
  const clips = STRENGTHS.map((strength) => levelsOf(clipOf(sound, strength)));

  test('is loud within 5 ms of its start', () => {
    const starts = clips.map((levels) => Math.max(...levels.slice(0, 0.005 * SAMPLE_RATE_HZ)));
    expect(Math.min(...starts)).toBeGreaterThan(0.4);
  });

  test('grows louder from soft to hard', () => {
    const [soft, medium, hard] = clips.map(sum);
    expect(medium).toBeGreaterThan(soft);
    expect(hard).toBeGreaterThan(medium);
  });
});
