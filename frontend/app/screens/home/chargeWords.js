import { formatDate } from '@doorsill/domain/calendar/format.js';
import { uncoveredCents } from '@doorsill/domain/ledger/invoices.js';
import { formatMoney } from '@doorsill/domain/money/format.js';

export function describeOpenCharge(invoice) {
  const { inFlightCents, paidCents, dueDate } = invoice;
  const leftCents = uncoveredCents(invoice);
  const amount = `${formatMoney(leftCents)}${paidCents + inFlightCents > 0 ? ' left' : ''}`;
  return [
    leftCents > 0 && `${amount} · due ${formatDate(dueDate)}`,
    inFlightCents > 0 && `${formatMoney(inFlightCents)} is on its way`,
  ]
    .filter(Boolean)
    .join('\n');
}

/** What the next rent will ask for, once credit and money that was sent ahead have gone toward it. */
export function describeUpcoming({ amountCents, dueDate }, { payableCents, creditCents }) {
  const day = formatDate(dueDate);
  const aheadCents = -payableCents;
  if (aheadCents <= 0) return `${formatMoney(amountCents)} due ${day}`;

  const ahead = `${formatMoney(aheadCents)} ${aheadCents > creditCents ? 'sent ahead' : 'credit'}`;
  return aheadCents >= amountCents
    ? `Nothing to pay on ${day}: your ${ahead} covers it`
    : `${formatMoney(amountCents - aheadCents)} due ${day}, after your ${ahead}`;
}
