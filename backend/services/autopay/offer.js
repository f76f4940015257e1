import { createHash } from 'node:crypto';
import { quoteAutopay } from '@doorsill/domain/autopay/quote.js';
import { dateAt } from '@doorsill/domain/calendar/format.js';
import { FEE_SCHEDULE_PATH, feeScheduleFrom } from '../payments/feeSchedule.js';
import { methodOfUser } from '../payments/methods.js';
import { readOwnAutopay } from './autopays.js';

/**
 * The `quote` for the caller's choice of method, day and share, with the records that it was made from.
 * Its `digest` stands for all that the tenant is shown, so that they can only agree to what they saw.
 */
export async function offerAutopay(work, context, { leaseId, methodId, day, shareCents }) {
  const [{ lease, autopay }, [fees, method]] = await Promise.all([
    readOwnAutopay(work, context, leaseId),
    work.getAll([FEE_SCHEDULE_PATH, ...(methodId ? [`paymentMethods/${methodId}`] : [])]),
  ]);
  const terms = {
    lease,
    autopay,
    tenantId: context.uid,
    shareCents,
    method: methodId && methodOfUser(method, context.uid),
    day: day ?? lease.dueDay,
    feeSchedule: feeScheduleFrom(fees),
    today: dateAt(context.now, lease.timeZone),
  };
  const quote = quoteAutopay(terms);
  const digest = createHash('sha256')
    .update(JSON.stringify([quote.wording, quote.charges]))
    .digest('hex');
  return { ...terms, quote: { ...quote, digest } };
}
