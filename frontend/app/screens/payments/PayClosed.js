import { formatMoney } from '@doorsill/domain/money/format.js';
import { isPaused, RULE_TITLES, ruleReason } from '@doorsill/domain/payments/rule.js';
import { useNavigation } from '@react-navigation/native';
import { Button, EmptyState } from '../../../src/components';
import { useGoBack } from '../../../src/components/shell/TopBar';
import { useOnline } from '../../../src/hooks/useOnline';

function Checking({ form: { attempt } }) {
  const when = useOnline() ? '' : ' as soon as you’re back online';
  // Its receipt is about to take this screen's place.
  if (attempt.outcome === 'arrived') return null;
  return (
    <EmptyState
      icon="sync-outline"
      tone="underWay"
      title="We’re checking your payment"
      message={`We didn’t hear back about your ${formatMoney(attempt.totalCents)} payment. Don’t pay again: we’ll find out${when} whether it went through, and it can’t be charged twice.`}
      action={
        attempt.stalled && { label: 'Check again', kind: 'brand', icon: 'refresh', onPress: attempt.check }
      }
    />
  );
}

function PaidAhead() {
  return (
    <EmptyState
      icon="checkmark-done-outline"
      tone="good"
      title="You’re a month ahead"
      message="That’s as far ahead as you can pay. You can pay again once your next rent is billed."
      action={{ label: 'Done', kind: 'brand', onPress: useGoBack() }}
    />
  );
}

function AskTheLandlord({ lease, ...words }) {
  const { navigate } = useNavigation();
  const action = { label: 'Message your landlord', onPress: () => navigate('Thread', { leaseId: lease.id }) };
  return <EmptyState tone="waiting" action={action} {...words} />;
}

const Paused = ({ form: { lease } }) => (
  <AskTheLandlord
    lease={lease}
    icon="pause-circle-outline"
    title={RULE_TITLES.paused}
    message={`Rent is still due, and autopay won’t run. ${ruleReason(lease)}`}
  />
);

function PayoutsClosed({ form: { fees, lease } }) {
  return (
    <AskTheLandlord
      lease={lease}
      icon="hourglass-outline"
      title="Paying isn’t open right now"
      message={`${fees.error.message} Ask them how to pay.`}
    >
      <Button kind="plain" label="Check again" onPress={fees.retry} />
    </AskTheLandlord>
  );
}

/** What stands in place of the form while no payment can be made, or null. */
export function closedViewFor({ lease, isUnresolved, isPaidAhead, fees }) {
  if (isUnresolved) return Checking;
  if (isPaused(lease)) return Paused;
  if (isPaidAhead) return PaidAhead;
  return fees.error?.reason === 'payouts_closed' ? PayoutsClosed : null;
}
