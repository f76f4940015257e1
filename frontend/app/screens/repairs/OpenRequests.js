import { useNavigation } from '@react-navigation/native';
import { Loaded, Row, RowCard, Section } from '../../../src/components';
import { useRequests } from '../../../src/hooks/repairs/useRequests';
import { useUid } from '../../../src/hooks/useSession';
import { PlacedRequestRow } from './RequestRow';

const ROWS = 3;

/** A section with a landlord's most pressing open requests, across their properties or in one. */
export function OpenRequests({ propertyId }) {
  const { navigate } = useNavigation();
  const list = useRequests({ landlordId: useUid(), propertyId }, true, ROWS);
  const seeAll = () => navigate('Tabs', { screen: 'Repairs', params: { propertyId } }, { pop: true });

  return (
    <Section
      label={list.count ? `Open requests · ${list.count}` : 'Open requests'}
      link={{ label: 'See all', accessibilityHint: 'Opens Repairs', onPress: seeAll }}
    >
      <Loaded from={list} what="repair requests" rows={1}>
        {(requests) => (
          <RowCard>
            {requests.map((request) => (
              <PlacedRequestRow key={request.id} request={request} />
            ))}
            {requests.length === 0 && (
              <Row
                icon="checkmark-done"
                tone="good"
                title="Nothing to fix"
                detail="Requests from tenants will show here."
              />
            )}
          </RowCard>
        )}
      </Loaded>
    </Section>
  );
}
