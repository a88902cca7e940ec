import { seededRandom } from '../../dev/seededRandom';
import { range, sum } from '../../src/domain/math';

export const SAMPLE_RATE_HZ = 48_000;

// A voice is a function from seconds to amplitude, called once for each sample, in order.

/** A struck mode. Its pitch starts `bend` sharp, as a ball stiffens what it presses on. */
export function ring({ hz, decayMs, gain, bend = 0, attackMs = 0.3 }) {
  let phase = 0;
  return (t) => {
    phase += (2 * Math.PI * hz * (1 + bend * Math.exp(-t / 0.008))) / SAMPLE_RATE_HZ;
    return (
      gain *
      Math.sin(phase) *
      (1 - Math.exp((-t * 1000) / attackMs)) *
      Math.exp((-t * 1000) / decayMs)
    );
  };
}

/** A puff of noise round `hz`, through a state-variable filter. A higher `q` narrows it. */
export function puff({ hz, q, decayMs, gain }) {
  const random = seededRandom(Math.round(hz));
  const tuning = 2 * Math.sin((Math.PI * hz) / SAMPLE_RATE_HZ);
  let low = 0;
  let band = 0;
  return (t) => {
    low += tuning * band;
    band += tuning * (2 * random() - 1 - low - band / q);
    return gain * band * Math.exp((-t * 1000) / decayMs);
  };
}

export const delayed = (delayMs, voice) => (t) =>
  t * 1000 < delayMs ? 0 : voice(t - delayMs / 1000);

export const mix = (voices, seconds) =>
  range(Math.round(seconds * SAMPLE_RATE_HZ)).map((index) =>
    sum(voices.map((voice) => voice(index / SAMPLE_RATE_HZ))),
  );

/** Adds a room: many faint copies of the sound, fainter the later they come. */
export function inRoom(samples, { decayMs, gain }) {
  const random = seededRandom(7);
  const wet = [...samples];
  for (let echo = 0; echo < 400; echo += 1) {
    const delayMs = 8 + random() * 5 * decayMs;
    const offset = Math.round((delayMs * SAMPLE_RATE_HZ) / 1000);
    const level = gain * (2 * random() - 1) * Math.exp(-delayMs / decayMs);
    for (let index = offset; index < wet.length; index += 1) {
      wet[index] += level * samples[index - offset];
    }
  }
  return wet;
}

/** Rounds off the peaks, which makes a short sound carry on a phone's speaker, and fades the end. */
export function mastered(samples, { drive, peak }) {
  const loudest = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  return samples.map((sample, index) => {
    const fade = Math.min(1, (samples.length - 1 - index) / 2000);
    return (fade * peak * Math.tanh((drive * sample) / loudest)) / Math.tanh(drive);
  });
}
