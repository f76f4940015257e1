import { atomically } from '../../services/atomic.js';
import { postToLedger } from '../../services/ledger/postToLedger.js';

export function issueInvoices(context, { id }) {
  return atomically(context, async (work) => {
    postToLedger(work, context, await work.get(`leases/${id}`), (journal) => journal.issueRent());
  });
}
