import { Refusal } from '@doorsill/domain/refusal.js';
import { atomically } from '../atomic.js';
import { recordNotice } from '../notices/recordNotice.js';
import { readRecord } from '../records.js';

const NOTICE_BY_STATUS = { ready: 'payoutsReady', restricted: 'payoutsRestricted' };

const WHY_CLOSED = {
  not_started: 'Your landlord hasn’t set up payouts yet, so rent can’t reach them through Doorsill.',
  in_review: 'The payment processor is still checking your landlord’s payout details.',
  restricted: 'Your landlord’s payouts are paused until they update their details.',
  closed: 'Your landlord has closed their Doorsill account.',
};

export const payoutAccountPath = (landlordId) => `payoutAccounts/${landlordId}`;

/** Copies the account's state from the processor. Asking after the read keeps an older answer from landing last. */
export const syncPayoutAccount = (context, landlordId) =>
  atomically(context, async (work) => {
    const stored = await work.get(payoutAccountPath(landlordId));
    if (stored?.status === 'closed') return stored;
    const { id: processorAccountId, status } = await context.processor.openPayoutAccount(landlordId);
    const account = { processorAccountId, status };
    if (stored?.status === status) return account;

    work.save(payoutAccountPath(landlordId), account);
    const kind = stored && NOTICE_BY_STATUS[status];
    if (kind) recordNotice(work, context, { userIds: [landlordId], kind, facts: {} });
    return account;
  });

export const payoutAccountOf = async (context, landlordId) =>
  (await readRecord(context, payoutAccountPath(landlordId))) ?? syncPayoutAccount(context, landlordId);

export function requirePayouts({ status }) {
  if (status !== 'ready') throw new Refusal('payouts_closed', WHY_CLOSED[status]);
}
