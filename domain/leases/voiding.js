import { Journal } from '../ledger/journal.js';

/** The open invoices that no money has reached or is on its way to. Only these can be voided by hand. */
export const untouchedInvoices = ({ openInvoices }) =>
  openInvoices.filter(({ paidCents, inFlightCents }) => paidCents + inFlightCents === 0);

export const notVoid = ({ status }) => status !== 'void';

/** The lease as it would stand with these invoices void. Nothing is stored. */
export function afterVoiding(lease, invoices, today) {
  const journal = new Journal(lease, today);
  for (const invoice of invoices) journal.voidInvoice(invoice);
  return { ...lease, ...journal.close().leaseChanges };
}
