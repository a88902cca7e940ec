import { z } from 'zod';
import { sum } from '../math';
import { SPORT_IDS, STROKES } from '../sports';
import { MAX_NAME_LENGTH, nameSchema, wholeNumberSchema } from '../typedInput';
import { CALLED, EFFORTS, MIXED } from './blocks';

export const MAX_BLOCKS = 30;
const TARGET_LIMITS = { reps: { min: 1, max: 200 }, timed: { min: 10, max: 600 } };
const REST_LIMITS = { min: 0, max: 300 };

const SECONDS_PER_REP = {
  forehand: 3,
  backhand: 3,
  serve: 6,
  volley: 2,
  dink: 2.5,
  overhead: 4,
  mixed: 3,
  called: 3,
};

const blockSchemaOf = (type) =>
  z.object({
    id: z.string(),
    stroke: z.enum([...STROKES, MIXED, CALLED]),
    effort: z.enum(EFFORTS),
    type: z.literal(type),
    target: wholeNumberSchema(TARGET_LIMITS[type]),
    restSec: wholeNumberSchema(REST_LIMITS),
  });

export const blockSchema = z.discriminatedUnion('type', [
  blockSchemaOf('reps'),
  blockSchemaOf('timed'),
]);

export const workoutSchema = z.object({
  id: z.string(),
  name: nameSchema,
  sport: z.enum(SPORT_IDS),
  blocks: z
    .array(blockSchema)
    .min(1, 'Add at least one block.')
    .max(MAX_BLOCKS, `A workout holds up to ${MAX_BLOCKS} blocks.`),
});

/** How long a block's work takes. For reps it is an estimate. */
export const workSecOf = ({ type, target, stroke }) =>
  type === 'timed' ? target : target * SECONDS_PER_REP[stroke];

/** The workout ends with its last block's work, so that block's rest is left out. */
export const durationSecOf = (blocks) =>
  sum(blocks.map(workSecOf)) + sum(blocks.slice(0, -1).map((block) => block.restSec));

const COPY_SUFFIX = ' copy';

export const nameOfCopy = (name) =>
  [...name].slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length).join('') + COPY_SUFFIX;

export const moveBlock = (blocks, from, to) =>
  blocks.toSpliced(from, 1).toSpliced(to, 0, blocks[from]);
