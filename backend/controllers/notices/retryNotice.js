import { atomically } from '../../services/atomic.js';
import { attemptNumber, deliverNotice } from '../../services/notices/deliverNotice.js';

async function hasExpired(work, { now }, { expiry, leaseId }) {
  if (!expiry) return false;
  if (now >= expiry.at) return true;
  return leaseId !== null && (await work.get(`leases/${leaseId}`))?.payableCents !== expiry.payableCents;
}

export function retryNotice(context, { id }) {
  const path = `notices/${id}`;
  return atomically(context, async (work) => {
    const notice = await work.get(path);
    if (!notice?.retryAt || notice.retryAt > context.now) return;
    if (await hasExpired(work, context, notice)) return work.update(path, { retryAt: null });

    const attempt = attemptNumber(notice.attempts + 1, context.now);
    work.update(path, attempt);
    work.afterCommit(() => deliverNotice(context, { ...notice, ...attempt }));
  });
}
