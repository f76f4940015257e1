import { atomically } from '../../services/atomic.js';
import { issueDueRent } from '../../services/ledger/postToLedger.js';

export const issueInvoices = (context, { id }) =>
  atomically(context, async (work) => issueDueRent(work, context, await work.get(`leases/${id}`)));
