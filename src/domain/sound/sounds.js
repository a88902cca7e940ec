/** The choice that follows the sport on Home. */
export const SPORT_SOUND_ID = 'sport';

export const BUILT_IN_SOUNDS = [
  { id: 'tennis', name: 'Tennis strings' },
  { id: 'padel', name: 'Padel thud' },
  { id: 'pickleball', name: 'Pickleball pop' },
  { id: 'wood', name: 'Wooden racket' },
  { id: 'indoor', name: 'Indoor court' },
  { id: 'arcade', name: 'Arcade' },
].map((sound) => ({ ...sound, builtIn: true }));

export const TONES = { tick: { id: 'tick' }, go: { id: 'go' }, chime: { id: 'chime' } };

export const soundOfSport = (sport) => BUILT_IN_SOUNDS.find((sound) => sound.id === sport);

/** The sounds that a session draws its hits from. */
export function soundChoicesFor({ sport, soundId, shuffle }, ownSounds) {
  const sounds = [...BUILT_IN_SOUNDS, ...ownSounds];
  if (shuffle) return sounds;
  return [sounds.find((sound) => sound.id === soundId) ?? soundOfSport(sport)];
}

/** Any sound but the previous one. `chance` runs from 0 up to, but not including, 1. */
export function drawSound(choices, previous, chance) {
  const others = choices.filter((sound) => sound !== previous);
  return others[Math.floor(chance * others.length)] ?? previous;
}

// Every built-in hit has died away by then. The rest of its file is padding.
const HIT_LENGTH_MS = 600;

// A built-in sound has a file for each strength. A player's own has one, played softer or louder.
const OWN_SOUND_VOLUMES = { soft: 0.5, medium: 0.8, hard: 1 };

/** What the sounds service plays for `sound` at `strength`. */
export function clipOf(sound, strength) {
  const id = `${sound.id}-${strength}`;
  if (sound.builtIn) return { id, lengthMs: HIT_LENGTH_MS };
  return { id, uri: sound.uri, onsetMs: sound.onsetMs, volume: OWN_SOUND_VOLUMES[strength] };
}
