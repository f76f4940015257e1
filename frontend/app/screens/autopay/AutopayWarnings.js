import { STOP_REASONS, stoppedByItself } from '@doorsill/domain/autopay/stopReasons.js';
import { formatDate } from '@doorsill/domain/calendar/format.js';
import { methodProblem } from '@doorsill/domain/payments/methods.js';
import { Banner } from '../../../src/components';
import { PaymentRuleNotice } from '../payments/PaymentRuleNotice';

const RULE_EFFECTS = {
  paused: 'Autopay won’t run until that ends.',
  full_only: 'Autopay runs only when it pays all that is due.',
};

/** What has stopped autopay, or is going to. */
export function AutopayWarnings({
  form: {
    lease,
    autopay,
    method,
    quote: { latest },
  },
}) {
  const afterExpiry =
    method && latest?.charges.find(({ runDate }) => methodProblem(method, runDate) === 'expired');
  return (
    <>
      <PaymentRuleNotice lease={lease} effect={RULE_EFFECTS[lease.paymentRule?.mode]} />
      {stoppedByItself(autopay) && (
        <Banner
          tone="waiting"
          icon="pause-circle-outline"
          title="Autopay was turned off."
          message={STOP_REASONS[autopay.stopReason](autopay.methodLabel)}
        />
      )}
      {afterExpiry && (
        <Banner
          tone="waiting"
          icon="card-outline"
          title={`${method.label} expires before ${formatDate(afterExpiry.runDate)}.`}
          message="Choose another method by then, or autopay will turn off."
        />
      )}
      {latest?.payoutsReady === false && (
        <Banner
          tone="waiting"
          title="Your landlord can’t receive payments just now."
          message="If that’s still so on the day, you won’t be charged and we’ll tell you."
        />
      )}
    </>
  );
}
