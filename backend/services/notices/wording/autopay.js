import { STOP_REASONS } from '@doorsill/domain/autopay/stopReasons.js';
import { formatDate } from '@doorsill/domain/calendar/format.js';
import { formatMoney } from '@doorsill/domain/money/format.js';
import { isPaused, ruleReason } from '@doorsill/domain/payments/rule.js';
import { ordinalDay } from '@doorsill/domain/words.js';

const opening = (screen, leaseId) => ({
  topic: 'payments',
  role: 'tenant',
  link: { screen, params: { leaseId } },
});

function nextStep({ reason, unpaid }) {
  if (reason === 'lease_ended') return 'Autopay will charge nothing more.';
  if (unpaid) return `${unpaid} wasn’t paid. Pay it yourself, and choose another method for autopay.`;
  return 'Pay rent yourself until you turn it on again.';
}

const BLOCKS = {
  paused: 'Online payments are paused, so ask your landlord how to pay.',
  full_only:
    'Your landlord takes only full payments, and more is due than autopay may take. Please pay it yourself.',
};

export default {
  autopayOn: ({ leaseId, place, methodLabel, day, shareCents }) => ({
    ...opening('Autopay', leaseId),
    tone: 'good',
    title: 'Autopay is on',
    body: `${shareCents ? `Your ${formatMoney(shareCents)} share of the rent` : 'Rent'} for ${place} will be paid from ${methodLabel} on the ${ordinalDay(day)} of each month. A copy of what you agreed to is in Documents.`,
  }),

  autopayOff: ({ leaseId, place, methodLabel, reason, unpaid }) => ({
    ...opening(unpaid ? 'Pay' : 'Autopay', leaseId),
    tone: unpaid ? 'bad' : 'waiting',
    title: 'Autopay is off',
    body: `${place}: ${STOP_REASONS[reason](methodLabel)} ${nextStep({ reason, unpaid })}`,
    urgent: Boolean(unpaid) || reason === 'mandate_revoked',
  }),

  autopayBlocked: ({ lease, place, label, blockedBy }) => ({
    ...opening('Pay', lease.id),
    title: `Autopay didn’t pay ${label}`,
    body: `You weren’t charged for ${place}. ${BLOCKS[blockedBy]} ${ruleReason(lease)}`,
    actionLabel: isPaused(lease) ? 'See why' : 'Pay now',
    urgent: true,
  }),

  autopayMissed: ({ leaseId, place, label, runDate, amountCents }) => ({
    ...opening('Pay', leaseId),
    title: `Autopay missed ${label}`,
    body: `We’re sorry: we couldn’t run autopay for ${place} on ${formatDate(runDate)}, and we won’t charge you this late. Please pay ${formatMoney(amountCents)} yourself.`,
    actionLabel: 'Pay now',
    urgent: true,
  }),
};
