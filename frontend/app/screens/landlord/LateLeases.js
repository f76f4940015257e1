import { useNavigation } from '@react-navigation/native';
import { Loaded, Row, RowCard, Section } from '../../../src/components';
import { useLatestLeases } from '../../../src/hooks/landlord/useUnpaid';
import { LateRow } from './unpaidRows';

const SHOWN = 3;

export function LateLeases({ books }) {
  const { navigate } = useNavigation();
  const late = useLatestLeases(books, SHOWN);
  const link =
    late.data?.length === SHOWN
      ? { label: 'All late leases', onPress: () => navigate('LateLeases') }
      : { label: 'All payments', onPress: () => navigate('Statement') };

  return (
    <Section label={late.count ? `Late leases · ${late.count}` : 'Late leases'} link={link}>
      <Loaded from={late} what="late leases" rows={1}>
        {(leases) => (
          <RowCard>
            {leases.map((lease) => (
              <LateRow key={lease.id} lease={lease} />
            ))}
            {leases.length === 0 && (
              <Row
                icon="checkmark-circle-outline"
                tone="good"
                title="Nobody is late"
                detail="We’ll tell you if that changes."
              />
            )}
          </RowCard>
        )}
      </Loaded>
    </Section>
  );
}
