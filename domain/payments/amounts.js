import { rentOn } from '../leases/rentSchedule.js';
import { isRemainder, isRent, uncoveredCents } from '../ledger/invoices.js';
import { LIMITS } from '../limits.js';
import { sumOf } from '../money/arithmetic.js';

/** The most that one payment may be: what is payable, and one month's rent ahead. */
export const maxPaymentCents = (lease, today) => lease.payableCents + rentOn(lease, today);

export const canTakePayment = (lease, today) => maxPaymentCents(lease, today) >= LIMITS.minCents;

/** What settles one charge, with any remainders of rent, or else the whole lease. Null where nothing is payable. */
export function dueCents({ openInvoices, payableCents }, invoiceId) {
  const target = openInvoices.find(({ id }) => id === invoiceId);
  const isIncluded = (invoice) =>
    invoice === target || (isRent(invoice) && isRemainder(uncoveredCents(invoice)));
  const targetCents = target ? sumOf(openInvoices.filter(isIncluded), uncoveredCents) : 0;
  return [targetCents, payableCents].find((cents) => cents >= LIMITS.minCents) ?? null;
}

export const totalCents = ({ amountCents, feeCents }) => amountCents + feeCents;

/** The part of a payment that no charge needed. */
export const creditOf = ({ amountCents, allocations }) =>
  amountCents - sumOf(allocations, ({ cents }) => cents);
