import { z } from 'zod/v3';
import { CODE_LENGTH, readInviteCode } from '../invites/code.js';
import { contact } from './contact.js';
import { newRecordId, recordId } from './fields.js';

const CODE_MESSAGE = `Enter the ${CODE_LENGTH} letters and digits of your invite, or paste its link.`;

/** Takes a code as people type it, or its link. Gives the bare code. */
export const inviteCode = z
  .string({ message: CODE_MESSAGE })
  .max(2000, CODE_MESSAGE)
  .transform(readInviteCode)
  .refine(Boolean, CODE_MESSAGE);

export const inviteCodeInput = z.object({ code: inviteCode });

export const resendInviteInput = z.object({ id: newRecordId, replacesId: recordId, contact });

export const revokeInviteInput = z.object({ inviteId: recordId });

export const addInviteInput = z.object({ id: newRecordId, leaseId: recordId, contact });

export const removeTenantInput = z.object({ leaseId: recordId, tenantId: recordId });
