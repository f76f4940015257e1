import { isTopUp } from './lastMonth.js';

/** A top-up is undone by moving the lease's end, and a settled deposit has been spent. */
const standsAlone = (lease, invoice) =>
  !isTopUp(invoice) && !(invoice.kind === 'deposit' && lease.depositSettled);

/** The open invoices that no money has reached or is on its way to. Only these can be voided by hand. */
export const untouchedInvoices = (lease) =>
  lease.openInvoices.filter(
    (invoice) => invoice.paidCents + invoice.inFlightCents === 0 && standsAlone(lease, invoice),
  );

export const notVoid = ({ status }) => status !== 'void';
