import { daysLate, uncoveredCents } from './invoices.js';
import { sumOf } from '../money/arithmetic.js';

/** What is past its due date on a lease and not covered by money in flight. */
export const lateCents = ({ openInvoices }, today) =>
  sumOf(
    openInvoices.filter((invoice) => daysLate(invoice, today) > 0),
    uncoveredCents,
  );
