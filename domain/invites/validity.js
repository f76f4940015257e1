import { Refusal } from '../refusal.js';

export const INVITE_DAYS = 14;

export const isUsable = (invite, now) => invite?.status === 'pending' && now < invite.expiresAt;

/** One answer for unknown, used, revoked and expired codes, so that a guess learns nothing. */
export const invalidInvite = () => new Refusal('invite_invalid', 'This invite is no longer valid.');
