import { randomInt } from 'node:crypto';
import { DAY } from '@doorsill/domain/durations.js';
import { CODE_ALPHABET, CODE_LENGTH } from '@doorsill/domain/invites/code.js';
import { INVITE_DAYS } from '@doorsill/domain/invites/validity.js';
import { inviteText } from '@doorsill/domain/invites/wording.js';
import { LIMITS } from '@doorsill/domain/limits.js';
import { spendAllowance } from '../rateLimit.js';
import { shardOf } from '../sweep.js';
import { inviteEmail } from './inviteEmail.js';

const newCode = () =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

async function deliver({ db, mail, sms }, invite, lease) {
  const envelope = { id: invite.id, to: invite.address };
  let delivery = 'failed';
  try {
    if (invite.channel === 'email') await mail.send({ ...envelope, ...inviteEmail(invite, lease) });
    else await sms.send({ ...envelope, text: inviteText(invite, lease) });
    delivery = 'sent';
  } finally {
    await db.doc(`invites/${invite.id}`).update({ delivery });
  }
}

/** A lease shows its invite's state until it has a tenant, who must not read a code off it. */
export function showInviteOnLease(work, lease, { status, code }) {
  if (lease.tenantIds.length > 0) return;
  work.update(`leases/${lease.id}`, { inviteStatus: status, inviteCode: status === 'pending' ? code : null });
}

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
  work.afterCommit(() => deliver(context, invite, lease));
}
