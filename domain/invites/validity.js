import { MINUTE } from '../durations.js';
import { Refusal } from '../refusal.js';

export const INVITE_DAYS = 14;

export const isUsable = (invite, now) => invite?.status === 'pending' && now < invite.expiresAt;

/** One answer for unknown, used, revoked and expired codes, so that a guess learns nothing. */
export const invalidInvite = () => new Refusal('invite_invalid', 'This invite is no longer valid.');

/** `sending`, `sent`, `failed`, `expired`, `revoked` or `accepted`. */
export function inviteState(invite, now) {
  if (invite.status !== 'pending') return invite.status;
  if (!isUsable(invite, now)) return 'expired';
  // The function that was sending it has been cut off by now.
  return invite.delivery === 'sending' && now > invite.createdAt + 2 * MINUTE ? 'failed' : invite.delivery;
}
