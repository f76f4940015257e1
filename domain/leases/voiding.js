/** The open invoices that no money has reached or is on its way to. Only these can be voided by hand. */
export const untouchedInvoices = ({ openInvoices }) =>
  openInvoices.filter(({ paidCents, inFlightCents }) => paidCents + inFlightCents === 0);

export const notVoid = ({ status }) => status !== 'void';
