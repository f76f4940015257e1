import { MINUTE } from '@doorsill/domain/durations.js';
import { invalidInvite, isUsable } from '@doorsill/domain/invites/validity.js';
import { atomically } from '../atomic.js';
import { spendAllowance } from '../rateLimit.js';
import { queryRecords, readRecord } from '../records.js';

export const LOOK_UPS = { max: 30, windowMs: 10 * MINUTE };

/** The invite with this code, in whatever state, or null. The try is counted first, so a miss counts too. */
export async function findInvite(context, code) {
  await atomically(context, (work) =>
    spendAllowance(work, context, {
      ...LOOK_UPS,
      key: `invite look-ups by ${context.pastSecondFactor ? context.uid : context.ip}`,
      message: 'That’s too many tries. Wait ten minutes, then try again.',
    }),
  );
  const [invite] = await queryRecords(context.db.collection('invites').where('code', '==', code).limit(1));
  return invite ?? null;
}

/** An invite that can still be accepted, with its lease. Looking does not use it up. */
export async function lookUpInvite(context, code) {
  const invite = await findInvite(context, code);
  if (!isUsable(invite, context.now)) throw invalidInvite();
  return { invite, lease: await readRecord(context, `leases/${invite.leaseId}`) };
}
