export const LEVELS = ['starter', 'club', 'advanced', 'tour'];

// Each level's share of a sport's full hit speed, which lies beyond most phones' gyroscopes. Padel
// and pickleball strokes are compact, so their lower levels ask for less.
const COMPACT_FACTORS = { starter: 0.3, club: 0.42, advanced: 0.6, tour: 1 };
export const LEVEL_FACTORS = {
  tennis: { starter: 0.4, club: 0.55, advanced: 0.75, tour: 1 },
  padel: COMPACT_FACTORS,
  pickleball: COMPACT_FACTORS,
};

const MIN_SWINGS_TO_JUDGE = 10;
const TOO_EASY_HIT_RATE = 0.9;
const TOO_HARD_HIT_RATE = 0.2;

/** The level that would suit the player better, or null. */
export function suggestLevel(level, { hits, tries }) {
  if (tries < MIN_SWINGS_TO_JUDGE) return null;
  const index = LEVELS.indexOf(level);
  if (hits / tries > TOO_EASY_HIT_RATE) return LEVELS[index + 1] ?? null;
  if (hits / tries < TOO_HARD_HIT_RATE) return LEVELS[index - 1] ?? null;
  return null;
}
