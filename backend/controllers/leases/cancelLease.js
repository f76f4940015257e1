import { isTopUp } from '@doorsill/domain/leases/lastMonth.js';
import { adjustIssuedRent } from '@doorsill/domain/leases/newEnd.js';
import { canCancel } from '@doorsill/domain/leases/term.js';
import { notVoid } from '@doorsill/domain/leases/voiding.js';
import { Refusal } from '@doorsill/domain/refusal.js';
import { changeOwnLease } from '../../services/leases/changeOwnLease.js';
import { changeTerm, invoicesDueAfter } from '../../services/leases/changeTerm.js';
import { tellTenants } from '../../services/leases/tell.js';

/** Undoes a lease that was saved by mistake or fell through: nothing is owed, and its unit is free again. */
export const cancelLease = (context, { leaseId }) =>
  changeOwnLease(context, leaseId, async (work, lease, today) => {
    if (lease.cancelledAt) return;
    if (!canCancel(lease, today)) throw new Refusal('under_way', 'This lease has begun. End it instead.');

    const invoices = await invoicesDueAfter(work, context, lease);
    const fields = { cancelledAt: context.now, endDate: lease.startDate, deposit: null };
    const cancelled = await changeTerm(work, context, lease, fields, (journal) => {
      for (const invoice of invoices.filter((each) => notVoid(each) && !isTopUp(each)))
        journal.voidInvoice(invoice, { note: 'The lease was cancelled' });
      adjustIssuedRent(journal, invoices, () => false);
    });
    tellTenants(work, context, 'lease_cancelled', { lease: cancelled });
  });
