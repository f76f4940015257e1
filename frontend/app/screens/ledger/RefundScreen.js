import { formatMoney } from '@doorsill/domain/money/format.js';
import { useNavigation } from '@react-navigation/native';
import { EmptyState, Fact, Screen } from '../../../src/components';
import { AmountField, FormField } from '../../../src/components/form';
import { FormScreen } from '../../../src/components/form/FormScreen';
import { useRefundForm } from '../../../src/hooks/ledger/useRefundForm';
import { WhatHappensNext } from '../leases/WhatHappensNext';
import { BalanceAfter } from './BalanceAfter';
import { PaymentFacts } from './PaymentFacts';
import { paymentScreen } from './paymentScreen';
import { RowsField } from './RowsField';

const ANSWERS = [
  { value: false, title: 'No, it is forgiven', detail: 'What it paid for stays paid' },
  { value: true, title: 'Yes, it is owed again', detail: 'It goes back on their balance' },
];

const THROUGH_DOORSILL = {
  verb: 'Refund',
  note: 'It goes back to the card or account that paid, within 10 business days. The tenant’s fee isn’t refunded.',
};

const BY_HAND = {
  verb: 'Record refund',
  note: 'Doorsill sends no money for a payment that you recorded. Pay it back yourself.',
};

function whyClosed({ pendingRefund, refundedCents }) {
  if (pendingRefund) return `A refund of ${formatMoney(pendingRefund.amountCents)} is under way`;
  return refundedCents > 0 ? `${formatMoney(refundedCents)} has been refunded` : 'There is nothing to refund';
}

function RefundForm({ bar, entryId, payment, lease }) {
  const navigation = useNavigation();
  const showPayment = () => navigation.popTo('LedgerEntry', { entryId });
  const { form, amountCents, restCents, owedAgain, isClosed } = useRefundForm(lease, payment, showPayment);
  if (isClosed) {
    const action = { label: 'See the payment', kind: 'brand', onPress: showPayment };
    return (
      <Screen {...bar}>
        <EmptyState icon="arrow-undo-outline" title={whyClosed(payment)} action={action} />
      </Screen>
    );
  }

  const { verb, note } = payment.recorded ? BY_HAND : THROUGH_DOORSILL;
  const fromCreditCents = amountCents - restCents;
  const isDecided = amountCents !== null && (restCents === 0 || owedAgain !== null);
  const label = amountCents && !payment.recorded ? `${verb} ${formatMoney(amountCents)}` : verb;

  return (
    <FormScreen {...bar} form={form} submit={{ label }}>
      <PaymentFacts payment={payment} lease={lease} />
      <FormField
        form={form}
        name="amountCents"
        as={AmountField}
        label="Amount to refund"
        hint={`Up to ${formatMoney(payment.refundableCents)}.`}
        large
      />
      {restCents > 0 && (
        <FormField
          form={form}
          name="owedAgain"
          as={RowsField}
          label={`Is ${amountCents ? formatMoney(restCents) : 'it'} owed again?`}
          options={ANSWERS}
        />
      )}
      {isDecided && (
        <WhatHappensNext note={note}>
          {fromCreditCents > 0 && <Fact label="Out of their credit" cents={fromCreditCents} />}
          {restCents > 0 && <Fact label={owedAgain ? 'Owed again' : 'Forgiven'} cents={restCents} />}
          <BalanceAfter
            owedCents={lease.balanceCents - lease.creditCents + (owedAgain ? amountCents : fromCreditCents)}
          />
        </WhatHappensNext>
      )}
    </FormScreen>
  );
}

export const RefundScreen = paymentScreen('Refund', RefundForm);
