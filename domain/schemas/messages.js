import { z } from 'zod/v3';
import { LIMITS } from '../limits.js';
import { newRecordId, recordId, requiredText } from './fields.js';

export const announcementForm = z.object({ text: requiredText(LIMITS.message, 'Write your announcement.') });

export const announceInput = announcementForm.extend({ id: newRecordId, propertyId: recordId });
