import { RULE_TITLES, ruleReason } from '@doorsill/domain/payments/rule.js';
import { placeOf } from '@doorsill/domain/words.js';

const EFFECTS = {
  full_only: (place) =>
    `A payment for ${place} must now cover all that is due. Autopay runs only when it does.`,
  paused: (place) =>
    `You can’t pay for ${place} in Doorsill for now, and autopay won’t run. Rent is still due.`,
};

const about = (lease) => ({
  topic: 'payments',
  role: 'tenant',
  link: { screen: 'Lease', params: { leaseId: lease.id } },
  urgent: true,
});

export default {
  paymentRuleSet: ({ lease }) => ({
    ...about(lease),
    tone: 'waiting',
    title: RULE_TITLES[lease.paymentRule.mode],
    body: `${EFFECTS[lease.paymentRule.mode](placeOf(lease))} ${ruleReason(lease)}`,
  }),

  paymentRuleLifted: ({ lease }) => ({
    ...about(lease),
    tone: 'good',
    title: 'You can pay as usual again',
    body: `You can pay any amount for ${placeOf(lease)}. Autopay doesn’t go back for rent that it was kept from paying.`,
  }),
};
