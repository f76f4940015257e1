import { onDepositCents } from '../ledger/deposit.js';
import { formatMoney } from '../money/format.js';
import { invalidField } from '../refusal.js';

/** What can still go back, given the `invoices` that the payment paid. A settled deposit has gone back already. */
export function refundableCents(payment, lease, invoices) {
  if (payment.status !== 'succeeded') return 0;
  const itsShares = invoices.map((invoice) => ({
    ...invoice,
    paidBy: invoice.paidBy.filter(({ sourceId }) => sourceId === payment.id),
  }));
  const settledCents = lease.depositSettled ? onDepositCents({ invoices: itsShares }) : 0;
  return payment.amountCents - payment.refundedCents - settledCents;
}

/** The part of a refund that credit does not cover, and that therefore comes off what was paid. */
export const beyondCreditCents = ({ creditCents }, amountCents) => Math.max(amountCents - creditCents, 0);

/** The form and the server refuse a refund alike. */
export function checkRefund({ amountCents, owedAgain }, lease, mostCents) {
  if (amountCents > mostCents) throw invalidField('amountCents', `Enter at most ${formatMoney(mostCents)}.`);
  if (owedAgain === null && beyondCreditCents(lease, amountCents) > 0) {
    throw invalidField('owedAgain', 'Choose whether your tenant owes this again.');
  }
}
