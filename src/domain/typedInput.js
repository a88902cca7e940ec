import { z } from 'zod';

export const MAX_NAME_LENGTH = 40;

/** A name as a player types it. Its length is in code points, so no script counts double. */
export const nameSchema = z
  .string()
  .transform((text) => text.normalize().replace(/\s+/g, ' ').trim())
  .refine((name) => name !== '', 'Enter a name.')
  .refine(
    (name) => [...name].length <= MAX_NAME_LENGTH,
    `Use ${MAX_NAME_LENGTH} characters or fewer.`,
  );

const THOUSANDS_SEPARATOR = /[\s,](?=\d{3}$)/;

/** A whole number, given as one or typed. */
export const wholeNumberSchema = ({ min, max }) =>
  z.coerce
    .string()
    .transform((text) => text.trim().replace(THOUSANDS_SEPARATOR, ''))
    .refine(
      (digits) => /^\d+$/.test(digits) && Number(digits) >= min && Number(digits) <= max,
      `Enter a whole number from ${min} to ${max}.`,
    )
    .transform(Number);

/** The message for each field of a form that its schema refused. */
export const fieldErrorsOf = (result) =>
  Object.fromEntries((result.error?.issues ?? []).map((issue) => [issue.path[0], issue.message]));
