import { upcomingRent } from '@doorsill/domain/leases/rentSchedule.js';
import { formatMoney } from '@doorsill/domain/money/format.js';
import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../../src/components';
import { useEntryBehindCredit } from '../../../src/hooks/leases/useLedger';
import { useUid } from '../../../src/hooks/useSession';

function RefundPrompt({ lease }) {
  const { navigate } = useNavigation();
  const entry = useEntryBehindCredit(lease);
  const link = entry
    ? { label: 'Refund it', onPress: () => navigate('LedgerEntry', { entryId: entry.id }) }
    : { label: 'Choose a payment to refund', onPress: () => navigate('Ledger', { leaseId: lease.id }) };
  return (
    <Banner
      tone="waiting"
      icon="arrow-undo-outline"
      title={`${formatMoney(lease.creditCents)} must go back to your tenant.`}
      message="No more rent falls due, so nothing will use this credit."
      link={link}
    />
  );
}

export function CreditToReturn({ lease }) {
  const isLandlord = useUid() === lease.landlordId;
  const isLeftOver = lease.creditCents > 0 && !upcomingRent(lease) && !lease.refundsUnderWay;
  return isLandlord && isLeftOver ? <RefundPrompt lease={lease} /> : null;
}
