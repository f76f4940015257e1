import { formatMoney } from '@doorsill/domain/money/format.js';
import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../../src/components';
import { useAttempt } from '../../../src/hooks/payments/useAttempt';

/** Says what became of a confirm whose answer the tenant never saw. */
export function UnconfirmedPayment({ lease }) {
  const { navigate } = useNavigation();
  const attempt = useAttempt(lease.id);
  if (!attempt) return null;

  const payment = `${formatMoney(attempt.totalCents)} payment`;
  const banners = {
    unknown: {
      tone: 'underWay',
      title: `We’re checking your ${payment}.`,
      message: 'Don’t pay again yet. We’ll tell you here whether it went through.',
      link: attempt.stalled && { label: 'Check again', icon: 'refresh', onPress: attempt.check },
    },
    arrived: {
      title: `Your ${payment} reached us.`,
      message: 'Its receipt shows where it stands.',
      link: { label: 'See the receipt', onPress: () => navigate('Receipt', { paymentId: attempt.id }) },
    },
    lost: {
      tone: 'waiting',
      icon: 'information-circle-outline',
      title: `Your ${payment} never went through.`,
      message: 'You weren’t charged, and it’s safe to pay again.',
      link: { label: 'Got it', icon: 'checkmark', onPress: attempt.dismiss },
    },
  };
  return <Banner {...banners[attempt.outcome]} />;
}
