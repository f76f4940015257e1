import { z } from 'zod/v3';
import { LIMITS } from '../limits.js';
import { REQUEST_CATEGORIES, REQUEST_STEPS, URGENCIES } from '../repairs/requests.js';
import { fileKey } from './documents.js';
import { newRecordId, optionalText, recordId, requiredText } from './fields.js';

export const requestForm = z.object({
  title: requiredText(LIMITS.name, 'Say in a few words what is wrong.'),
  description: optionalText(LIMITS.description),
  category: z.enum(REQUEST_CATEGORIES, { message: 'Choose the kind of problem.' }),
  urgency: z.enum(URGENCIES, { message: 'Choose how urgent it is.' }).default('normal'),
  photoKeys: z
    .array(fileKey('jpg'))
    .max(LIMITS.photosPerRequest, `Add at most ${LIMITS.photosPerRequest} photos.`)
    .default([]),
});

export const createRequestInput = requestForm.extend({ id: newRecordId, leaseId: recordId });

const onRequest = { id: newRecordId, requestId: recordId };

export const noteForm = z.object({ text: requiredText(LIMITS.description, 'Write your note.') });

export const addNoteInput = noteForm.extend(onRequest);

/** The few words that may go with a move, or with "Still a problem". */
export const remarkForm = z.object({ text: optionalText(LIMITS.description) });

export const stillAProblemInput = remarkForm.extend(onRequest);

export const moveRequestInput = remarkForm.extend({
  ...onRequest,
  status: z.enum(REQUEST_STEPS, { message: 'Choose a status.' }),
});
