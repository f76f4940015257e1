import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { LinkButton, Spread, Text } from '../../../src/components';
import { usePlan } from '../../../src/hooks/plan/usePlan';
import { PlanBanner } from './PlanBanner';

/** How many of the plan's properties are in use, with the way to Upgrade. */
export function PlanUsage() {
  const { navigate } = useNavigation();
  const { data: plan } = usePlan();
  if (!plan?.propertyCount) return null;

  const { state, active, propertyCount, propertyLimit } = plan;
  const onPress = () => navigate('Upgrade');
  if (state === 'pending' || propertyCount > propertyLimit) {
    return <PlanBanner plan={plan} link={{ label: 'See the plan', onPress }} />;
  }
  return (
    <Spread style={styles.line}>
      <Text variant="caption">
        {propertyCount} of {propertyLimit} {active ? 'properties' : 'free properties'} in use
      </Text>
      <LinkButton label={active ? 'Your plan' : 'Upgrade'} onPress={onPress} />
    </Spread>
  );
}

const styles = StyleSheet.create({ line: { marginVertical: -8 } });
