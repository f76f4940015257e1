import { sumOf } from '../money/arithmetic.js';
import { unpaidCents } from './invoices.js';

export const isDeposit = ({ kind }) => kind === 'deposit';

/** The money that sits on the deposits among `invoices`. What was only waived was never there. */
export const onDepositCents = ({ invoices }) =>
  sumOf(
    invoices.filter(isDeposit).flatMap(({ paidBy }) => paidBy),
    ({ cents, waiver }) => (waiver ? 0 : cents),
  );

/** How the deposit would be settled: it pays what is owed, `deductionCents` included, and the rest goes back. */
export function splitDeposit(
  { depositHeldCents: heldCents = 0, openInvoices, creditCents },
  deductionCents = 0,
) {
  const charges = openInvoices.filter((invoice) => !isDeposit(invoice));
  const owedCents = Math.max(sumOf(charges, unpaidCents) + deductionCents - creditCents, 0);
  const appliedCents = Math.min(heldCents, owedCents);
  return { heldCents, appliedCents, returnedCents: heldCents - appliedCents };
}
