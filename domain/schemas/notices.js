import { z } from 'zod/v3';
import { recordId } from './fields.js';

export const deviceInput = z.object({
  token: z.string().regex(/^\S{1,4096}$/, 'This device can’t receive notifications.'),
});

export const remindedLeaseInput = z.object({ leaseId: recordId });
