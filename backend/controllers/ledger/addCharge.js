import { dueBetween } from '@doorsill/domain/ledger/oneOffs.js';
import { changeOwnLease } from '../../services/leases/changeOwnLease.js';
import { tellTenants } from '../../services/leases/tell.js';
import { requireDateWithin, requireNotCancelled } from '../../services/ledger/checks.js';
import { postToLedger } from '../../services/ledger/postToLedger.js';

export const addCharge = (context, { leaseId, ...charge }) =>
  changeOwnLease(context, leaseId, async (work, lease, today) => {
    if (await work.get(`invoices/${charge.id}`)) return;
    requireNotCancelled(lease);
    requireDateWithin('dueDate', charge.dueDate, dueBetween(today));

    const posted = postToLedger(work, context, lease, (journal) =>
      journal.charge({ ...charge, kind: 'charge' }),
    );
    tellTenants(work, context, 'chargeAdded', { lease: posted, charge });
  });
