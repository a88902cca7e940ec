import { mkdirSync, writeFileSync } from 'node:fs';
import { BUILT_IN_SOUNDS, clipOf, TONES } from '../../src/domain/sound/sounds';
import { STRENGTHS } from '../../src/domain/swing/speed';
import { hitSamples, toneSamples } from './recipes';
import { SAMPLE_RATE_HZ } from './synth';

const FOLDER = 'assets/sounds';

/** 16-bit mono PCM. */
function toWav(samples) {
  const data = Buffer.from(
    Int16Array.from(samples, (sample) => Math.round(sample * 32_767)).buffer,
  );
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // channels
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // bytes a second
  header.writeUInt16LE(2, 32); // bytes a sample
  header.writeUInt16LE(16, 34); // bits a sample
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

const clips = [
  ...BUILT_IN_SOUNDS.flatMap((sound) =>
    STRENGTHS.map((strength) => [clipOf(sound, strength).id, hitSamples(sound.id, strength)]),
  ),
  ...Object.keys(TONES).map((id) => [id, toneSamples(id)]),
];

const keyOf = (id) => (id.includes('-') ? `'${id}'` : id);
const index = [
  '// Written by `npm run make:sounds`.',
  'export const SOUND_ASSETS = {',
  ...clips.map(([id]) => `  ${keyOf(id)}: require('./${id}.wav'),`),
  '};\n',
];

mkdirSync(FOLDER, { recursive: true });
for (const [id, samples] of clips) writeFileSync(`${FOLDER}/${id}.wav`, toWav(samples));
writeFileSync(`${FOLDER}/index.js`, index.join('\n'));
console.log(`Wrote ${clips.length} sounds to ${FOLDER}.`);
