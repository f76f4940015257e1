import { FormField } from '../../../src/components/form';
import { FormScreen } from '../../../src/components/form/FormScreen';
import { useReverseForm } from '../../../src/hooks/ledger/useReverseForm';
import { WhatHappensNext } from '../leases/WhatHappensNext';
import { BalanceAfter } from './BalanceAfter';
import { PaymentFacts } from './PaymentFacts';
import { paymentScreen } from './paymentScreen';
import { RevisionNotice } from './RevisionNotice';

function ReverseForm({ bar, payment, lease }) {
  const form = useReverseForm(lease, payment);
  const countedCents = payment.reversal ? 0 : payment.amountCents;
  return (
    <FormScreen {...bar} form={form} submit={{ label: 'Reverse payment', kind: 'danger' }}>
      <PaymentFacts payment={payment} lease={lease} />
      <FormField
        form={form}
        name="reason"
        label="Reason"
        placeholder="Such as a wrong amount or a bounced check"
        hint="Your tenant sees this."
        multiline
      />
      {payment.recorded && <RevisionNotice lease={lease} date={payment.date} />}
      <WhatHappensNext note="No money moves. The payment and its reversal both stay in the ledger.">
        <BalanceAfter owedCents={lease.balanceCents - lease.creditCents + countedCents} />
      </WhatHappensNext>
    </FormScreen>
  );
}

export const ReversePaymentScreen = paymentScreen('Reverse a payment', ReverseForm);
