import { formatDate } from '@doorsill/domain/calendar/format.js';
import { formatMoney } from '@doorsill/domain/money/format.js';
import { useNavigation } from '@react-navigation/native';
import { Money, Row, Text } from '../../../src/components';
import { ENTRY_LOOKS } from '../../../src/config/entryLooks';
import { useUid } from '../../../src/hooks/useSession';

/** A payment opens its receipt for the payer, and its refunds for the landlord. Anything else opens its invoice. */
function destinationOf(entry, uid) {
  if (entry.payerId === uid) return ['Receipt', { paymentId: entry.paymentId }];
  if (entry.paymentId && entry.landlordId === uid) return ['LedgerEntry', { entryId: entry.id }];
  const invoiceId = entry.invoiceId ?? entry.allocations[0]?.invoiceId;
  return invoiceId ? ['Invoice', { invoiceId }] : null;
}

/** A deposit that only changes hands leaves the balance as it was. */
function toneOf({ type, amountCents }) {
  if (amountCents === 0) return 'soft';
  return type === 'payment' ? 'good' : 'text';
}

export function LedgerRow({ entry, lease }) {
  const { navigate } = useNavigation();
  const destination = destinationOf(entry, useUid());
  const { type, label, amountCents, balanceAfterCents } = entry;
  const day = `${type === 'charge' ? 'Billed ' : ''}${formatDate(entry.date)}`;
  const aside = entry.note ?? entry.confirmationNumber;

  return (
    <Row
      {...ENTRY_LOOKS[type]}
      title={type === 'void' ? `${label} voided` : label}
      detail={[day, lease.names[entry.payerId]].filter(Boolean).join(' · ')}
      onPress={destination && (() => navigate(...destination))}
      trailing={
        <>
          <Money cents={amountCents || Math.abs(entry.depositCents)} tone={toneOf(entry)} />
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
