import { changeOwnLease } from '../../services/leases/changeOwnLease.js';
import { tellTenants } from '../../services/leases/tell.js';
import { requireNotCancelled } from '../../services/ledger/checks.js';
import { postToLedger } from '../../services/ledger/postToLedger.js';

export const addCredit = (context, { id: creditId, leaseId, ...credit }) =>
  changeOwnLease(context, leaseId, async (work, lease) => {
    const [given] = await work.query(context.db.collection('ledger').where('creditId', '==', creditId));
    if (given) return;
    requireNotCancelled(lease);

    const posted = postToLedger(work, context, lease, (journal) => journal.credit(credit, { creditId }));
    tellTenants(work, context, 'creditAdded', { lease: posted, credit });
  });
