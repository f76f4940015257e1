import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../../src/components';
import { usePayoutAccount } from '../../../src/hooks/payments/usePayoutAccount';
import { PAYOUT_STATES } from './payoutStates';

/** Tells a landlord why their tenants cannot pay. It is absent while they can. */
export function PayoutNotice() {
  const { navigate } = useNavigation();
  const { data: account } = usePayoutAccount();
  const state = PAYOUT_STATES[account?.status];
  if (!state || account.status === 'ready') return null;

  const { chip, title, message } = state;
  const link = { label: 'Open payouts', onPress: () => navigate('Payouts') };
  return <Banner tone={chip.tone} title={`${title}.`} message={message} link={link} />;
}
