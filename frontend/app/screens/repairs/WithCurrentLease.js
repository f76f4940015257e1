import { useNavigation } from '@react-navigation/native';
import { EmptyState, Loaded, Screen } from '../../../src/components';
import { useCurrentLease } from '../../../src/hooks/useLease';

/** Draws the screen `children(lease)`, and stands in for it while the tenant's lease is loading or missing. */
export function WithCurrentLease({ children, ...frame }) {
  const { navigate } = useNavigation();
  const current = useCurrentLease();
  if (current.data) return children(current.data);
  return (
    <Screen {...frame}>
      <Loaded from={current} what="your lease">
        {() => (
          <EmptyState
            icon="construct-outline"
            title="Repairs start with a lease"
            message="Accept your landlord’s invite, and you can report a problem here with a photo."
            action={{ label: 'Enter an invite code', onPress: () => navigate('JoinLease') }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
