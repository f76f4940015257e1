import { formatDate } from '@doorsill/domain/calendar/format.js';
import { nameOf } from '@doorsill/domain/messages/people.js';
import { formatMoney } from '@doorsill/domain/money/format.js';
import { placeOf } from '@doorsill/domain/words.js';
import { useNavigation } from '@react-navigation/native';
import { Chip, Money, Row, Text } from '../../../src/components';
import { useLease } from '../../../src/hooks/useLease';

const LOOKS = {
  payment: { icon: 'arrow-down', tone: 'good' },
  return: { icon: 'alert-circle-outline', tone: 'bad', label: 'Returned' },
  refund: { icon: 'arrow-undo-outline', tone: 'waiting', label: 'Refunded' },
};

export function StatementRow({ entry }) {
  const { navigate } = useNavigation();
  const { leaseId, payerId, date, confirmationNumber, collectedCents, feeCents } = entry;
  const lease = useLease(leaseId).data;
  const { icon, tone, label } = LOOKS[entry.type];

  return (
    <Row
      icon={icon}
      tone={tone}
      title={lease ? nameOf(lease, payerId) : entry.label}
      detail={lease && placeOf(lease)}
      lines={2}
      trailing={
        <>
          <Money cents={collectedCents} />
          {label ? (
            <Chip label={label} tone={tone} />
          ) : (
            <Text variant="caption">Fee {formatMoney(feeCents)}</Text>
          )}
        </>
      }
      onPress={() => navigate('Lease', { leaseId })}
    >
      <Text variant="caption">{[formatDate(date), confirmationNumber].filter(Boolean).join(' · ')}</Text>
    </Row>
  );
}
