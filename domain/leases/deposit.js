// A lease's `deposit` is `{ amountCents, settlement }`. The money itself is followed by the ledger.
import { isDeposit, splitDeposit } from '../ledger/deposit.js';
import { unpaidCents } from '../ledger/invoices.js';
import { sumOf } from '../money/arithmetic.js';
import { formatMoney } from '../money/format.js';

export const depositInvoiceId = (leaseId) => `${leaseId}_deposit`;
export const depositDocumentId = (leaseId) => `deposit_${leaseId}`;

export const newDeposit = (amountCents) => (amountCents ? { amountCents, settlement: null } : null);

/** The deposit's invoice while any of it is owed: before it is paid, or after a payment on it was returned. */
export const openDeposit = ({ openInvoices }) => openInvoices.find(isDeposit) ?? null;

export const awaitsSettlement = (lease, today) =>
  lease.depositHeldCents > 0 && !lease.depositSettled && Boolean(lease.endDate) && today >= lease.endDate;

/** Why the deposit cannot be settled `today`, or null where it can. */
export function obstacleToSettling(lease, today) {
  if (lease.depositSettled) return 'This deposit has been settled already.';
  if (!(lease.depositHeldCents > 0)) return 'No deposit is held on this lease.';
  if (!awaitsSettlement(lease, today)) return 'A deposit is settled on or after the lease’s last day.';
  if (lease.inFlightCents > 0)
    return `${formatMoney(lease.inFlightCents)} is still on its way. Settle once it has cleared.`;
  if (lease.refundsUnderWay > 0) return 'A refund is under way. Settle once it has gone through.';
  return null;
}

const totalOf = (lines) => sumOf(lines, ({ amountCents }) => amountCents);

/** The deposit pays what is `unpaid` and the `deductions`. The rest is returned, or the excess stays owed. */
export function settlementOf(lease, deductions) {
  const unpaid = lease.openInvoices
    .filter((invoice) => !isDeposit(invoice))
    .map((invoice) => ({ label: invoice.label, amountCents: unpaidCents(invoice) }));
  const claimedCents = totalOf(unpaid) + totalOf(deductions);
  const creditUsedCents = Math.min(lease.creditCents, claimedCents);
  const { heldCents, appliedCents, returnedCents } = splitDeposit(lease, totalOf(deductions));
  const owedCents = claimedCents - creditUsedCents - appliedCents;
  const creditLeftCents = lease.creditCents - creditUsedCents;
  return { heldCents, unpaid, deductions, creditUsedCents, creditLeftCents, returnedCents, owedCents };
}

/** `[label, cents]` lines that add up to what is returned. */
export const settlementLines = ({ heldCents, creditUsedCents, unpaid, deductions, owedCents }) =>
  [
    ['Deposit held', heldCents],
    ['Credit on the account', creditUsedCents],
    ...unpaid.map(({ label, amountCents }) => [`Unpaid: ${label}`, -amountCents]),
    ...deductions.map(({ label, amountCents }) => [label, -amountCents]),
    ['Not covered, and still owed', owedCents],
  ].filter(([, cents]) => cents !== 0);

/** Credit is no part of the deposit, so a settlement does not hand it back. */
export const creditLeftNote = ({ creditLeftCents }) =>
  creditLeftCents > 0
    ? `${formatMoney(creditLeftCents)} of credit is owed to the tenant as well, and is refunded separately.`
    : null;
