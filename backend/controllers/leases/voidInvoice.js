import { lateFeeId } from '@doorsill/domain/leases/lateFees.js';
import { notVoid, untouchedInvoices } from '@doorsill/domain/leases/voiding.js';
import { invalidField, notFound } from '@doorsill/domain/refusal.js';
import { changeOwnLease } from '../../services/leases/changeOwnLease.js';
import { tellTenants } from '../../services/leases/tell.js';
import { postToLedger } from '../../services/ledger/postToLedger.js';

export const voidInvoice = (context, { leaseId, invoiceId, reason }) =>
  changeOwnLease(context, leaseId, async (work, lease) => {
    const [invoice, itsFee] = await work.getAll([
      `invoices/${invoiceId}`,
      `invoices/${lateFeeId(invoiceId)}`,
    ]);
    if (invoice?.leaseId !== leaseId) throw notFound('invoice');
    if (invoice.status === 'void') return;
    if (!untouchedInvoices(lease).some(({ id }) => id === invoiceId))
      throw invalidField(
        'invoiceId',
        'Money has been paid or sent toward this invoice, so it can’t be voided.',
      );

    postToLedger(work, context, lease, (journal) => {
      journal.voidInvoice(invoice, { note: reason });
      if (itsFee && notVoid(itsFee)) journal.voidInvoice(itsFee, { note: 'Its rent was voided' });
      if (invoice.kind === 'deposit') journal.changeLease({ deposit: null });
    });
    tellTenants(work, context, 'invoice_voided', { lease, invoice, reason });
  });
