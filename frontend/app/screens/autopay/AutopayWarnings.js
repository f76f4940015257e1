import { STOP_REASONS, stoppedByItself } from '@doorsill/domain/autopay/stopReasons.js';
import { formatDate } from '@doorsill/domain/calendar/format.js';
import { methodProblem } from '@doorsill/domain/payments/methods.js';
import { Banner } from '../../../src/components';

/** What has stopped autopay, or is going to. */
export function AutopayWarnings({
  form: {
    autopay,
    method,
    quote: { latest },
  },
}) {
  const afterExpiry =
    method && latest?.charges.find(({ runDate }) => methodProblem(method, runDate) === 'expired');
  return (
    <>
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
