import { formatMoment } from '@doorsill/domain/calendar/format.js';
import { LIMITS } from '@doorsill/domain/limits.js';
import { Banner } from '../../../src/components';

const LOOKS = {
  free: () => ({}),
  renewing: (until) => ({ tone: 'good', title: 'Your plan is active.', message: `It renews on ${until}.` }),
  ending: (until) => ({
    tone: 'waiting',
    title: `Your plan ends on ${until}.`,
    message: 'Renewal is off, so you won’t be charged again.',
  }),
  pending: () => ({
    tone: 'waiting',
    title: 'Your purchase is waiting for approval.',
    message: 'The plan starts as soon as the store confirms it.',
  }),
  declined: () => ({
    tone: 'bad',
    title: 'The store didn’t approve your purchase.',
    message: 'You weren’t charged.',
  }),
  lapsed: (until) => ({
    tone: 'waiting',
    title: `Your plan ended on ${until}.`,
    message: `Your properties stay and rent keeps coming in. Subscribe again to add more than ${LIMITS.freeProperties}.`,
  }),
};

export function PlanBanner({ plan: { state, activeUntil }, link }) {
  return <Banner {...LOOKS[state](activeUntil && formatMoment(activeUntil, 'medium'))} link={link} />;
}
