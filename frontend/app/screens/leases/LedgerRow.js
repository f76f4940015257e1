import { formatDate } from '@doorsill/domain/calendar/format.js';
import { formatMoney } from '@doorsill/domain/money/format.js';
import { useNavigation } from '@react-navigation/native';
import { Money, Row, Text } from '../../../src/components';
import { useUid } from '../../../src/hooks/useSession';

const LOOKS = {
  charge: { icon: 'receipt-outline', tone: 'brand' },
  payment: { icon: 'checkmark-circle-outline', tone: 'good' },
  credit: { icon: 'pricetag-outline', tone: 'good' },
  void: { icon: 'ban-outline', tone: 'soft' },
  return: { icon: 'alert-circle-outline', tone: 'bad' },
  refund: { icon: 'arrow-undo-outline', tone: 'waiting' },
};

/** A payer's own payment opens its receipt, which nobody else can read. Anything else opens its invoice. */
function destinationOf(entry, uid) {
  if (entry.payerId === uid) return ['Receipt', { paymentId: entry.paymentId }];
  const invoiceId = entry.invoiceId ?? entry.allocations[0]?.invoiceId;
  return invoiceId ? ['Invoice', { invoiceId }] : null;
}

export function LedgerRow({ entry, lease }) {
  const { navigate } = useNavigation();
  const destination = destinationOf(entry, useUid());
  const { type, label, amountCents, balanceAfterCents } = entry;
  const day = `${type === 'charge' ? 'Billed ' : ''}${formatDate(entry.date)}`;
  const aside = entry.note ?? entry.confirmationNumber;

  return (
    <Row
      {...LOOKS[type]}
      title={type === 'void' ? `${label} voided` : label}
      detail={[day, lease.names[entry.payerId]].filter(Boolean).join(' · ')}
      onPress={destination && (() => navigate(...destination))}
      trailing={
        <>
          <Money cents={amountCents} tone={type === 'payment' ? 'good' : 'text'} />
          <Text variant="caption" figures>
            {balanceAfterCents < 0 ? 'Credit' : 'Balance'} {formatMoney(Math.abs(balanceAfterCents))}
          </Text>
        </>
      }
    >
      {Boolean(aside) && <Text variant="caption">{aside}</Text>}
    </Row>
  );
}
