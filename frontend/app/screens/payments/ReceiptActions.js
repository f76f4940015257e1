import { oldestUncovered } from '@doorsill/domain/ledger/invoices.js';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../src/components';
import { useGoBack } from '../../../src/components/shell/TopBar';
import { usePendingActions } from '../../../src/hooks/payments/useReceipt';
import { useOnline } from '../../../src/hooks/useOnline';

function PendingActions({ payment }) {
  const online = useOnline();
  const { approve, check, cancel } = usePendingActions(payment);
  const running = ([onPress, busy]) => ({ onPress, busy, disabled: !online });
  return (
    <>
      {payment.nextAction ? (
        <Button label="Approve with your bank" icon="shield-checkmark" {...running(approve)} />
      ) : (
        <Button label="Check again" kind="brand" icon="refresh" {...running(check)} />
      )}
      <Button label="Cancel this payment" kind="plain" {...running(cancel)} />
    </>
  );
}

export function ReceiptActions({ payment, lease, pdf }) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const online = useOnline();
  if (payment.status === 'pending') return <PendingActions payment={payment} />;

  const isStillOwed = ['failed', 'refunded'].includes(payment.status) && lease && oldestUncovered(lease);
  return (
    <>
      <Button
        label="Download PDF"
        kind="outline"
        icon="download-outline"
        busy={pdf.busy}
        onPress={pdf.download}
      />
      {isStillOwed ? (
        <Button
          label={payment.recorded ? 'Pay now' : 'Pay again'}
          disabled={!online}
          onPress={() => navigation.replace('Pay', { leaseId: lease.id })}
        />
      ) : (
        <Button label="Done" kind="brand" onPress={goBack} />
      )}
    </>
  );
}
