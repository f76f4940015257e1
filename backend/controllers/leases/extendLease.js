import { billedByExtension, checkExtension, invoicesToReinstate } from '@doorsill/domain/leases/term.js';
import { changeOwnLease } from '../../services/leases/changeOwnLease.js';
import { changeTerm } from '../../services/leases/changeTerm.js';
import { tellTenants } from '../../services/leases/tell.js';

export const extendLease = (context, { leaseId, endDate }) =>
  changeOwnLease(context, leaseId, async (work, lease, today) => {
    if (endDate === lease.endDate) return;
    checkExtension(lease, endDate);

    const owedAgain = invoicesToReinstate({ ...lease, endDate });
    const voidedByEnd = lease.voidedByEnd.filter((invoice) => !owedAgain.includes(invoice));
    const invoices = await work.getAll(owedAgain.map(({ id }) => `invoices/${id}`));
    const extended = await changeTerm(work, context, lease, { endDate, voidedByEnd }, (journal) => {
      for (const invoice of invoices) journal.reinstateInvoice(invoice, { note: 'The lease was extended' });
      journal.issueRent();
    });
    tellTenants(work, context, 'lease_extended', {
      lease: extended,
      billed: billedByExtension(lease, endDate, today),
    });
  });
