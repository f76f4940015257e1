import { z } from 'zod/v3';
import { LIMITS } from '../limits.js';

/** Ids become parts of document paths, so they may hold no slash or dot. */
export const recordId = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/, 'That link is not one of ours.');

/** The id that a client makes for a new record. It has no underscore, which marks the server's own ids. */
export const newRecordId = z.string().uuid();

/** Trimmed text that may be empty. */
export const optionalText = (max) =>
  z
    .string()
    .trim()
    .max(max, `Use at most ${max.toLocaleString('en-US')} characters.`)
    .default('');

/** Trimmed text; `whenEmpty` tells the user what to enter. */
export const requiredText = (max, whenEmpty) => optionalText(max).pipe(z.string().min(1, whenEmpty));

export const calendarDate = z.string({ message: 'Choose a date.' }).date('Choose a date.');

const DAY_MESSAGE = `Choose a day from 1 to ${LIMITS.lastDueDay}.`;
export const dayOfMonth = z
  .number({ message: DAY_MESSAGE })
  .int(DAY_MESSAGE)
  .min(1, DAY_MESSAGE)
  .max(LIMITS.lastDueDay, DAY_MESSAGE);

export const noInput = z.object({});
