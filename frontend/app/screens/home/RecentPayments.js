import { useNavigation } from '@react-navigation/native';
import { Loaded, Row, RowCard, Section } from '../../../src/components';
import { useLatestPayments } from '../../../src/hooks/history/usePaymentHistory';
import { PaymentRow } from '../history/PaymentRow';

const SHOWN = 3;

export function RecentPayments() {
  const { navigate } = useNavigation();
  const latest = useLatestPayments(SHOWN);
  const link =
    latest.data?.length > 0 ? { label: 'See all', onPress: () => navigate('Payments') } : undefined;

  return (
    <Section label="Recent payments" link={link}>
      <Loaded from={latest} what="your payments" rows={SHOWN}>
        {(payments) => (
          <RowCard>
            {payments.map((payment) => (
              <PaymentRow key={payment.id} payment={payment} brief />
            ))}
            {payments.length === 0 && (
              <Row
                icon="card-outline"
                tone="soft"
                title="No payments yet"
                detail="Each one will be here with its confirmation number."
              />
            )}
          </RowCard>
        )}
      </Loaded>
    </Section>
  );
}
