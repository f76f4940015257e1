import { formatDate } from '@doorsill/domain/calendar/format.js';
import { payerName } from '@doorsill/domain/ledger/payer.js';
import { formatMoney } from '@doorsill/domain/money/format.js';
import { lineName } from '@doorsill/domain/statements/statement.js';
import { placeOf } from '@doorsill/domain/words.js';
import { useNavigation } from '@react-navigation/native';
import { Chip, Money, Row, Text } from '../../../src/components';
import { ENTRY_LOOKS } from '../../../src/config/entryLooks';
import { useLease } from '../../../src/hooks/useLease';

const UNDONE = { return: 'Returned', refund: 'Refunded', reversal: 'Reversed' };

function Kind({ entry }) {
  const { type, method, feeCents } = entry;
  if (UNDONE[type]) return <Chip label={UNDONE[type]} tone={ENTRY_LOOKS[type].tone} />;
  const wasPaidInApp = type === 'payment' && !method;
  return <Text variant="caption">{wasPaidInApp ? `Fee ${formatMoney(feeCents)}` : lineName(entry)}</Text>;
}

function depositNote({ type, collectedCents, depositCents }) {
  if (!depositCents || type === 'deposit_applied') return null;
  return collectedCents ? `Also ${formatMoney(depositCents)} of deposit` : 'Deposit, not rent';
}

export function StatementRow({ entry }) {
  const { navigate } = useNavigation();
  const { id, leaseId, paymentId, date, confirmationNumber, collectedCents, revisedOn } = entry;
  const lease = useLease(leaseId).data;
  const notes = [
    [formatDate(date), confirmationNumber].filter(Boolean).join(' · '),
    depositNote(entry),
    revisedOn && `Entered ${formatDate(revisedOn, 'medium')}`,
  ];

  return (
    <Row
      {...ENTRY_LOOKS[entry.type]}
      title={lease ? payerName(lease, entry.payerId) : entry.label}
      detail={lease && placeOf(lease)}
      lines={2}
      trailing={
        <>
          <Money cents={collectedCents || entry.depositCents} tone={collectedCents ? 'text' : 'soft'} />
          <Kind entry={entry} />
        </>
      }
      onPress={() => (paymentId ? navigate('LedgerEntry', { entryId: id }) : navigate('Lease', { leaseId }))}
    >
      <Text variant="caption">{notes.filter(Boolean).join('\n')}</Text>
    </Row>
  );
}
