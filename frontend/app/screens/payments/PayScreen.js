import { formatMoney } from '@doorsill/domain/money/format.js';
import { placeOf } from '@doorsill/domain/words.js';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Banner, Loaded, Screen, Text } from '../../../src/components';
import { useMethods } from '../../../src/hooks/payments/useMethods';
import { usePayForm } from '../../../src/hooks/payments/usePayForm';
import { useLease } from '../../../src/hooks/useLease';
import { joinRecords } from '../../../src/hooks/useRecords';
import { AutopayNotice } from './AutopayNotice';
import { PayAmount } from './PayAmount';
import { closedViewFor } from './PayClosed';
import { PayFooter } from './PayFooter';
import { PaymentRuleNotice } from './PaymentRuleNotice';
import { PayMethods } from './PayMethods';
import { PayTotal } from './PayTotal';
import { UnconfirmedPayment } from './UnconfirmedPayment';

function PayForm({ navigation, ...subject }) {
  const form = usePayForm(subject);
  const { lease, attempt } = form;
  const bar = { title: 'Pay rent', subtitle: placeOf(lease) };

  const paymentId = useIsFocused() && attempt?.payment?.id;
  useEffect(() => {
    if (paymentId) navigation.replace('Receipt', { paymentId });
  }, [navigation, paymentId]);

  const Closed = closedViewFor(form);
  if (Closed) {
    return (
      <Screen {...bar}>
        <Closed form={form} />
      </Screen>
    );
  }

  return (
    <Screen {...bar} footer={<PayFooter form={form} />}>
      {attempt?.outcome === 'lost' && <UnconfirmedPayment lease={lease} />}
      {lease.inFlightCents > 0 && (
        <Banner
          tone="underWay"
          title={`${formatMoney(lease.inFlightCents)} is already on its way.`}
          message="There’s no need to pay that again."
        />
      )}
      <PaymentRuleNotice lease={lease} />
      <AutopayNotice form={form} />
      <PayAmount amount={form.amount} lease={lease} sending={form.sending} />
      <PayMethods form={form} methods={subject.methods} />
      <PayTotal form={form} />
      <Text variant="caption" center>
        Card and bank numbers stay with the processor.
      </Text>
    </Screen>
  );
}

export function PayScreen({ route, navigation }) {
  const { leaseId, invoiceId = null } = route.params;
  const result = joinRecords([useLease(leaseId), useMethods()], (lease, methods) => ({ lease, methods }));
  if (result.data) {
    return (
      <PayForm
        key={`${leaseId} ${invoiceId}`}
        {...result.data}
        invoiceId={invoiceId}
        navigation={navigation}
      />
    );
  }
  return (
    <Screen title="Pay rent" offlineNote="Paying needs a connection.">
      <Loaded from={result} what="your balance" rows={2} block />
    </Screen>
  );
}
