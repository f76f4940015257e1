import { atomically } from '../../services/atomic.js';
import { changeTerm } from '../../services/leases/changeTerm.js';
import { tellLandlord, tellTenants } from '../../services/leases/tell.js';

/** The sweep marks a lease as ended once its last day is over. */
export const closeLease = (context, { id }) =>
  atomically(context, async (work) => {
    const stored = await work.get(`leases/${id}`);
    if (stored.endsAt === null || stored.endsAt > context.now) return;

    const lease = await changeTerm(work, context, stored);
    tellTenants(work, context, 'lease_ended', { lease, role: 'tenant' });
    tellLandlord(work, context, 'lease_ended', { lease, role: 'landlord' });
  });
