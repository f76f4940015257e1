import { notFound } from '@doorsill/domain/refusal.js';
import { changeOwnLease } from '../../services/leases/changeOwnLease.js';
import { tellTenants } from '../../services/leases/tell.js';
import { postToLedger } from '../../services/ledger/postToLedger.js';

/** A fee can be waived after it was paid, too: that money goes to what else is owed, or becomes credit. */
export const waiveLateFee = (context, { leaseId, invoiceId }) =>
  changeOwnLease(context, leaseId, async (work, lease) => {
    const fee = await work.get(`invoices/${invoiceId}`);
    if (fee?.leaseId !== leaseId || fee.kind !== 'late_fee') throw notFound('late fee');
    if (fee.status === 'void') return;

    postToLedger(work, context, lease, (journal) => journal.voidInvoice(fee, { note: 'Waived' }));
    tellTenants(work, context, 'late_fee_waived', { lease, fee });
  });
