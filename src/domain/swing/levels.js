// Each level's share of a sport's full hit speed, which lies beyond most phones' gyroscopes.
export const LEVEL_FACTORS = { starter: 0.4, club: 0.55, advanced: 0.75, tour: 1 };

export const LEVELS = Object.keys(LEVEL_FACTORS);

const MIN_SWINGS_TO_JUDGE = 10;
const TOO_EASY_HIT_RATE = 0.9;
const TOO_HARD_HIT_RATE = 0.2;

/** The level that would suit the player better, or null. */
export function suggestLevel(level, { count, hitRate }) {
  if (count < MIN_SWINGS_TO_JUDGE) return null;
  const index = LEVELS.indexOf(level);
  if (hitRate > TOO_EASY_HIT_RATE) return LEVELS[index + 1] ?? null;
  if (hitRate < TOO_HARD_HIT_RATE) return LEVELS[index - 1] ?? null;
  return null;
}
