import { checkEnding } from '@doorsill/domain/leases/term.js';
import { changeOwnLease } from '../../services/leases/changeOwnLease.js';
import { changeTerm, invoicesDueAfter } from '../../services/leases/changeTerm.js';
import { tellTenants } from '../../services/leases/tell.js';

const outline = ({ id, label, dueDate, amountCents }) => ({ id, label, dueDate, amountCents });

export const endLease = (context, { leaseId, endDate }) =>
  changeOwnLease(context, leaseId, async (work, lease) => {
    if (endDate === lease.endDate) return;
    checkEnding(lease, endDate);

    const later = await invoicesDueAfter(work, context, lease, endDate);
    // Listed so that an extension can tell them from invoices that were voided by hand, which stay void.
    const voidedByEnd = [...later.map(outline), ...lease.voidedByEnd];
    const ended = await changeTerm(work, context, lease, { endDate, voidedByEnd }, (journal) => {
      for (const invoice of later) journal.voidInvoice(invoice, { note: 'Due after the lease’s end' });
    });
    tellTenants(work, context, 'lease_end_set', { lease: ended, voided: later });
  });
