import { delayed, inRoom, mastered, mix, puff, ring } from './synth';

// A harder hit has a shorter contact, so it is brighter as well as louder.
const FORCES = {
  soft: { pitch: 0.95, bright: 0.45, drive: 1.2, peak: 0.6 },
  medium: { pitch: 1, bright: 1, drive: 1.9, peak: 0.85 },
  hard: { pitch: 1.06, bright: 1.8, drive: 2.8, peak: 0.98 },
};

// The ball's hollow thump, the string bed's ring near 560 Hz with its overtones, and the felt.
const strings =
  (bedHz) =>
  ({ pitch, bright }) => [
    ring({ hz: 210 * pitch, decayMs: 13, gain: 0.7, bend: 0.6 }),
    ring({ hz: bedHz * pitch, decayMs: 15, gain: 1, bend: 0.25 }),
    ring({ hz: bedHz, decayMs: 55, gain: 0.12 }),
    ring({ hz: bedHz * 1.59, decayMs: 20, gain: 0.25 * bright }),
    ring({ hz: bedHz * 2.3, decayMs: 12, gain: 0.22 * bright }),
    puff({ hz: 1000 * pitch, q: 1.6, decayMs: 12, gain: 2.2 }),
    puff({ hz: 3200, q: 1, decayMs: 5, gain: 0.7 * bright }),
  ];

// A foam core damps the face at once, and the carbon skin adds a crack.
const foam = ({ pitch, bright }) => [
  ring({ hz: 175 * pitch, decayMs: 15, gain: 0.7, bend: 0.5 }),
  ring({ hz: 420 * pitch, decayMs: 12, gain: 1, bend: 0.3 }),
  ring({ hz: 790 * pitch, decayMs: 8, gain: 0.7 }),
  puff({ hz: 700 * pitch, q: 1.4, decayMs: 10, gain: 2.4 }),
  puff({ hz: 2400, q: 1.2, decayMs: 3, gain: 1.1 * bright }),
];

// A hard plastic ball on a honeycomb paddle: one sharp tone near 1,250 Hz.
const honeycomb = ({ pitch, bright }) => [
  ring({ hz: 1250 * pitch, decayMs: 11, gain: 1, bend: 0.06 }),
  ring({ hz: 470 * pitch, decayMs: 8, gain: 0.35 }),
  ring({ hz: 2150 * pitch, decayMs: 5, gain: 0.3 * bright }),
  puff({ hz: 1400, q: 3, decayMs: 9, gain: 0.9 }),
  puff({ hz: 4200, q: 1, decayMs: 1.5, gain: 0.8 * bright }),
];

const woodenFrame = (force) => [
  ...strings(430)(force),
  ring({ hz: 330, decayMs: 30, gain: 0.6 }),
  ring({ hz: 905, decayMs: 22, gain: 0.6 }),
];

const bleep = ({ pitch, bright }) =>
  [1, 3, 5].map((harmonic) =>
    ring({
      hz: 520 * pitch ** 4 * harmonic,
      decayMs: 45,
      gain: (harmonic === 1 ? 1 : bright) / harmonic,
      bend: 1,
    }),
  );

const OPEN_AIR = { decayMs: 35, gain: 0.025 };

const HITS = {
  tennis: { voices: strings(560), room: OPEN_AIR },
  padel: { voices: foam, room: { decayMs: 60, gain: 0.04 } },
  pickleball: { voices: honeycomb, room: OPEN_AIR },
  wood: { voices: woodenFrame, room: OPEN_AIR },
  indoor: { voices: strings(600), room: { decayMs: 170, gain: 0.07 } },
  arcade: { voices: bleep, room: OPEN_AIR },
};

// Some phones leave files shorter than a second silent, so all are a little longer than that.
const FILE_SECONDS = 1.05;

export function hitSamples(soundId, strength) {
  const { voices, room } = HITS[soundId];
  return mastered(inRoom(mix(voices(FORCES[strength]), FILE_SECONDS), room), FORCES[strength]);
}

const bell = (hz, decayMs) => ring({ hz, decayMs, gain: 1, attackMs: 2 });

const TONE_VOICES = {
  tick: () => [bell(880, 40)],
  go: () => [bell(1319, 140), bell(1760, 90)],
  chime: () => [1047, 1319, 1568, 2093].map((hz, note) => delayed(note * 90, bell(hz, 150))),
};

export const toneSamples = (toneId) =>
  mastered(mix(TONE_VOICES[toneId](), FILE_SECONDS), { drive: 0.8, peak: 0.6 });
