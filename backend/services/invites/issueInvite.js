import { randomInt } from 'node:crypto';
import { DAY } from '@doorsill/domain/durations.js';
import { CODE_ALPHABET, CODE_LENGTH } from '@doorsill/domain/invites/code.js';
import { INVITE_DAYS } from '@doorsill/domain/invites/validity.js';
import { LIMITS } from '@doorsill/domain/limits.js';
import { spendAllowance } from '../rateLimit.js';
import { readRecord } from '../records.js';
import { shardOf } from '../sweep.js';
import { deliverInvite } from './deliverInvite.js';
import { showInviteOnLease } from './inviteState.js';

const newCode = () =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

/** Adds an invite to `work` and sends it once that has landed. Its `delivery` says how the sending went. */
export async function issueInvite(work, context, lease, { id, contact }) {
  const { landlordId } = lease;
  await spendAllowance(work, context, {
    key: `invites sent by ${landlordId}`,
    max: LIMITS.invitesPerDay,
    windowMs: DAY,
    message: `You can send ${LIMITS.invitesPerDay} invites a day. Try again tomorrow.`,
  });

  const code = newCode();
  const expiresAt = context.now + INVITE_DAYS * DAY;
  const invite = work.create(`invites/${id}`, {
    ...contact,
    landlordId,
    leaseId: lease.id,
    code,
    link: `${context.settings.appUrl}/invite/${code}`,
    status: 'pending',
    delivery: 'sending',
    acceptedBy: null,
    replacedBy: null,
    createdAt: context.now,
    expiresAt,
    expiryNoticeAt: expiresAt,
    shard: shardOf(landlordId),
  });
  showInviteOnLease(work, lease, invite);
  work.afterCommit(() => deliverInvite(context, invite, lease));
}

/** What the landlord is told once the work that issued an invite is done. */
export async function outcomeOfInvite(context, id) {
  const { code, delivery } = await readRecord(context, `invites/${id}`);
  return { inviteCode: code, delivery };
}
