import { formatDate } from '@doorsill/domain/calendar/format.js';
import { LIMITS } from '@doorsill/domain/limits.js';
import { formatMoney } from '@doorsill/domain/money/format.js';
import {
  askForFullPayment,
  isPaused,
  leastAllowedCents,
  ruleReason,
} from '@doorsill/domain/payments/rule.js';
import { counted } from '@doorsill/domain/words.js';

const leadingTo = (screen, actionLabel, lease, params) => ({
  tone: 'waiting',
  actionLabel,
  link: { screen, params: { leaseId: lease.id, ...params } },
});

function autopaySentence({ runDate, daysLate, feeCents, totalCents, methodLabel }, today) {
  const charge = `${formatMoney(totalCents)}, including a ${formatMoney(feeCents)} fee, to ${methodLabel}`;
  const when = runDate === today ? 'today' : `on ${formatDate(runDate, 'weekday')}`;
  const lateness = daysLate > 0 ? `, which is ${counted(daysLate, 'day')} late` : '';
  return `Autopay will charge ${charge} ${when}${lateness}.`;
}

function withAutopay({ lease, autopay, today }, toPay) {
  const hasRoommates = lease.tenantIds.length > 1;
  const charge = autopaySentence(autopay, today);

  // A roommate's autopay is their own affair, and can fail, so the rest is never called covered.
  if (autopay.restCents >= LIMITS.minCents) {
    const rest = `That is only your share: the other ${formatMoney(autopay.restCents)} is for you${hasRoommates ? ' or a roommate' : ''} to pay.`;
    return {
      ...(hasRoommates ? leadingTo('Lease', 'See who has paid', lease) : toPay),
      advice: [charge, rest],
    };
  }
  const inHand = { ...leadingTo('Autopay', 'See autopay', lease), tone: 'brand' };
  return {
    ...(autopay.daysLate > 0 ? toPay : inHand),
    advice: [charge, hasRoommates && 'It takes less if a roommate pays first.'],
  };
}

/** Where a tenant's reminder leads, with the sentences of `advice` that follow the amount. */
export function nextStep(facts) {
  const {
    lease,
    debt: { invoiceId },
    autopay,
    today,
  } = facts;
  if (isPaused(lease)) {
    const paused = 'Online payments and autopay are paused, so ask your landlord how to pay.';
    return { ...leadingTo('Lease', 'See the lease', lease), advice: [paused, ruleReason(lease)] };
  }

  const toPay = leadingTo('Pay', 'See the fee and pay', lease, invoiceId && { invoiceId });
  if (autopay) return withAutopay(facts, toPay);
  if (!lease.paymentRule) return { ...toPay, advice: [] };
  const inFull = askForFullPayment(leastAllowedCents(lease, today, invoiceId));
  return { ...toPay, advice: [inFull, 'Autopay won’t pay a part of it.'] };
}
