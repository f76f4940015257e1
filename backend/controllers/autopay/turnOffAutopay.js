import { atomically } from '../../services/atomic.js';
import { readOwnAutopay } from '../../services/autopay/autopays.js';
import { switchOff } from '../../services/autopay/stopAutopay.js';

export const turnOffAutopay = (context, { leaseId }) =>
  atomically(context, async (work) => {
    const { lease, autopay } = await readOwnAutopay(work, context, leaseId);
    if (autopay?.enabled) switchOff(work, context, { autopay, lease, reason: 'tenant' });
  });
