import { formatDate } from '@doorsill/domain/calendar/format.js';
import { nameOf } from '@doorsill/domain/messages/people.js';
import { useNavigation } from '@react-navigation/native';
import { Chevron, Money, Row, RowCard, Section } from '../../../src/components';
import { useUid } from '../../../src/hooks/useSession';

export function WhatPaidIt({ invoice, lease }) {
  const { navigate } = useNavigation();
  const uid = useUid();
  if (invoice.paidBy.length === 0) return null;

  // Only the payer can read a receipt.
  const receiptLink = ({ payerId, paymentId }) =>
    payerId === uid && { onPress: () => navigate('Receipt', { paymentId }), accessory: <Chevron /> };

  return (
    <Section label="What paid it">
      <RowCard>
        {invoice.paidBy.map((share) => (
          <Row
            key={share.sourceId}
            icon={share.paymentId ? 'checkmark-circle-outline' : 'gift-outline'}
            tone="good"
            title={
              share.payerId && share.payerId !== uid
                ? `${share.label} from ${nameOf(lease, share.payerId)}`
                : share.label
            }
            detail={[formatDate(share.date), share.confirmationNumber].filter(Boolean).join('\n')}
            trailing={<Money cents={share.cents} />}
            {...receiptLink(share)}
          />
        ))}
      </RowCard>
    </Section>
  );
}
