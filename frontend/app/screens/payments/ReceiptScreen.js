import { receiptPaper } from '@doorsill/domain/papers/receipt.js';
import { Loaded, Screen } from '../../../src/components';
import { usePdf } from '../../../src/hooks/documents/usePdf';
import { useReceipt } from '../../../src/hooks/payments/useReceipt';
import { useToday } from '../../../src/hooks/useClock';
import { useLease } from '../../../src/hooks/useLease';
import { ReceiptActions } from './ReceiptActions';
import { ReceiptDetails } from './ReceiptDetails';

export function ReceiptScreen({ route }) {
  const result = useReceipt(route.params.paymentId);
  const payment = result.data;
  const { data: lease } = useLease(payment?.leaseId);
  const today = useToday(payment?.timeZone);
  const pdf = usePdf(() => receiptPaper({ payment, lease, today }));

  return (
    <Screen
      title="Receipt"
      action={
        payment && { label: 'Share receipt', icon: 'share-outline', disabled: pdf.busy, onPress: pdf.share }
      }
      footer={payment && <ReceiptActions payment={payment} lease={lease} pdf={pdf} />}
    >
      <Loaded from={result} what="this receipt">
        {() => <ReceiptDetails payment={payment} />}
      </Loaded>
    </Screen>
  );
}
