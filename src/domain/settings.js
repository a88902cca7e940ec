import { z } from 'zod';
import { goalSchema } from './progress/goal';
import { SPORT_SOUND_ID } from './sound/sounds';
import { AUTO, HANDS, picksIn, SPORT_IDS } from './sports';
import { LEVELS } from './swing/levels';

export const SENSITIVITY_LIMITS = { min: 0.7, max: 1.3 };

const picksSchema = z.object(
  Object.fromEntries(SPORT_IDS.map((sport) => [sport, z.enum(picksIn(sport)).catch(AUTO)])),
);

// Each field has its own fallback, so a damaged one leaves the others alone.
export const settingsSchema = z.object({
  sport: z.enum(SPORT_IDS).catch('tennis'),
  hand: z.enum(HANDS).catch('right'),
  picks: picksSchema.catch(picksSchema.parse({})),
  level: z.enum(LEVELS).catch('starter'),
  sensitivity: z.number().min(SENSITIVITY_LIMITS.min).max(SENSITIVITY_LIMITS.max).catch(1),
  units: z.enum(['kmh', 'mph']).catch('kmh'),
  goalSwings: goalSchema.catch(20),
  reminderOn: z.boolean().catch(false),
  reminderTime: z
    .string()
    .regex(/^([01]\d|2[0-3]):[0-5]\d$/)
    .catch('18:00'),
  soundId: z.string().catch(SPORT_SOUND_ID),
  shuffle: z.boolean().catch(false),
  dynamicHit: z.boolean().catch(false),
  vibrate: z.boolean().catch(true),
  speakSpeed: z.boolean().catch(false),
  // On in a new install, but damage must not undo a player's "no".
  crashReports: z.boolean().catch(false),
  hasSeenGuide: z.boolean().catch(false),
});

export const DEFAULT_SETTINGS = settingsSchema.parse({});
