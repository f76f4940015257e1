import { isPaused, RULE_TITLES, ruleReason } from '@doorsill/domain/payments/rule.js';
import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../../src/components';
import { useUid } from '../../../src/hooks/useSession';

/** The lease's limit on payments with its reason, if it has one. `effect` says what that means on this screen. */
export function PaymentRuleNotice({ lease, effect }) {
  const { navigate } = useNavigation();
  const isLandlord = useUid() === lease.landlordId;
  if (!lease.paymentRule) return null;

  const change = { label: 'Change this', onPress: () => navigate('PaymentRule', { leaseId: lease.id }) };
  const reason = isLandlord ? `Your reason: “${lease.paymentRule.reason}”` : ruleReason(lease);
  return (
    <Banner
      tone="waiting"
      icon={isPaused(lease) ? 'pause-circle-outline' : 'information-circle-outline'}
      title={`${RULE_TITLES[lease.paymentRule.mode]}.`}
      message={effect ? `${effect} ${reason}` : reason}
      link={isLandlord && change}
    />
  );
}
