import { formatDate } from '@doorsill/domain/calendar/format.js';
import { sumOf } from '@doorsill/domain/money/arithmetic.js';
import { formatMoney } from '@doorsill/domain/money/format.js';
import { counted, placeOf } from '@doorsill/domain/words.js';

const day = (date) => formatDate(date, 'medium');

const aboutLease = (lease, role, title, ...sentences) => ({
  topic: 'lease',
  role,
  title,
  body: sentences.filter(Boolean).join(' '),
  link: { screen: 'Lease', params: { leaseId: lease.id } },
  urgent: false,
});

/** A tenant learns of a change to their terms whatever their preferences say. */
const newTerms = (lease, ...words) => ({ ...aboutLease(lease, 'tenant', ...words), urgent: true });

function invoicesWere(invoices, what) {
  if (invoices.length === 0) return null;
  const total = formatMoney(sumOf(invoices, ({ amountCents }) => amountCents));
  return invoices.length === 1
    ? `${invoices[0].label} (${total}) was ${what}.`
    : `${counted(invoices.length, 'invoice')} (${total}) were ${what}.`;
}

function whatIsLeft({ balanceCents, creditCents }, role) {
  if (balanceCents > 0) return `The balance is ${formatMoney(balanceCents)}.`;
  if (creditCents === 0) return null;
  return `${formatMoney(creditCents)} of credit is owed to ${role === 'tenant' ? 'you' : 'the tenant'}.`;
}

export default {
  invite_accepted: ({ lease, tenantName }) =>
    aboutLease(lease, 'landlord', 'Invite accepted', `${tenantName} joined ${placeOf(lease)}.`),

  invite_expired: ({ lease }) =>
    aboutLease(
      lease,
      'landlord',
      'Invite expired',
      `Nobody accepted the invite to ${placeOf(lease)}. You can send a new one.`,
    ),

  rent_changed: ({ lease, from, rentCents, wasCents }) =>
    newTerms(
      lease,
      rentCents === wasCents ? 'A rent change was withdrawn' : 'Your rent is changing',
      `From ${day(from)}, rent for ${placeOf(lease)} is ${formatMoney(rentCents)} a month${rentCents === wasCents ? '' : ` instead of ${formatMoney(wasCents)}`}.`,
    ),

  lease_extended: ({ lease, billed }) =>
    newTerms(
      lease,
      'Your lease was extended',
      `${placeOf(lease)} now runs ${lease.endDate ? `until ${day(lease.endDate)}` : 'month to month'}.`,
      invoicesWere(billed, 'billed'),
    ),

  lease_end_set: ({ lease, voided }) =>
    newTerms(
      lease,
      lease.status === 'ended' ? 'Your lease has ended' : 'Your lease is ending',
      `The last day at ${placeOf(lease)} ${lease.status === 'ended' ? 'was' : 'is'} ${day(lease.endDate)}.`,
      invoicesWere(voided, 'voided'),
      whatIsLeft(lease, 'tenant'),
    ),

  lease_cancelled: ({ lease }) =>
    newTerms(
      lease,
      'Your lease was cancelled',
      `No rent is due for ${placeOf(lease)}.`,
      whatIsLeft(lease, 'tenant'),
    ),

  lease_ended: ({ lease, role }) =>
    aboutLease(
      lease,
      role,
      'Lease ended',
      `The lease of ${placeOf(lease)} ended ${day(lease.endDate)}.`,
      whatIsLeft(lease, role) ?? 'Nothing is owed.',
    ),

  invoice_voided: ({ lease, invoice, reason }) =>
    aboutLease(
      lease,
      'tenant',
      `${invoice.label} was voided`,
      `You no longer owe its ${formatMoney(invoice.amountCents)} for ${placeOf(lease)}. Reason: ${reason}`,
    ),
};
