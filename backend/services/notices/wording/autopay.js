import { STOP_REASONS } from '@doorsill/domain/autopay/stopReasons.js';
import { formatDate } from '@doorsill/domain/calendar/format.js';
import { formatMoney } from '@doorsill/domain/money/format.js';
import { ordinalDay } from '@doorsill/domain/words.js';

const toTenant = (screen, leaseId) => ({
  topic: 'payments',
  role: 'tenant',
  link: { screen, params: { leaseId } },
});

function nextStep({ reason, unpaid }) {
  if (reason === 'lease_ended') return 'Autopay will charge nothing more.';
  if (unpaid) return `${unpaid} was not paid. Pay it yourself, and choose another method for autopay.`;
  return 'Pay rent yourself until you turn it on again.';
}

export default {
  autopay_on: ({ leaseId, place, methodLabel, day }) => ({
    ...toTenant('Autopay', leaseId),
    title: 'Autopay is on',
    body: `Rent for ${place} will be paid from ${methodLabel} on the ${ordinalDay(day)} of each month. A copy of what you agreed to is in Documents.`,
    urgent: false,
  }),

  autopay_off: ({ leaseId, place, methodLabel, reason, unpaid }) => ({
    ...toTenant(unpaid ? 'Pay' : 'Autopay', leaseId),
    title: 'Autopay is off',
    body: `${place}: ${STOP_REASONS[reason](methodLabel)} ${nextStep({ reason, unpaid })}`,
    urgent: ['card_expired', 'mandate_revoked'].includes(reason),
  }),

  autopay_missed: ({ leaseId, place, label, runDate, amountCents }) => ({
    ...toTenant('Pay', leaseId),
    title: `Autopay missed ${label}`,
    body: `We couldn’t run autopay for ${place} on ${formatDate(runDate)}, and we won’t charge you this late. We’re sorry. Please pay ${formatMoney(amountCents)} yourself. Autopay stays on.`,
    urgent: true,
  }),

  autopay_held: ({ leaseId, place, label }) => ({
    ...toTenant('Pay', leaseId),
    title: `Autopay couldn’t pay ${label}`,
    body: `Your landlord at ${place} can’t take payments in Doorsill right now, so you weren’t charged. We’ve told them. Autopay won’t try this rent again, so pay it yourself once they can.`,
    urgent: true,
  }),

  autopay_needs_payouts: ({ place, label, amountCents }) => ({
    topic: 'payments',
    role: 'landlord',
    title: 'Finish setting up payouts to collect rent',
    body: `${formatMoney(amountCents)} of ${label} for ${place} couldn’t be collected, because your payout account isn’t ready.`,
    link: { screen: 'Payouts', params: {} },
    urgent: true,
  }),
};
