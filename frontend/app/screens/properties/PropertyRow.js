import { useNavigation } from '@react-navigation/native';
import { Chevron, Money, Row, Text } from '../../../src/components';
import { PROPERTY_TYPES } from '../../../src/config/propertyTypes';
import { useOutstandingCents } from '../../../src/hooks/landlord/useFigures';
import { useOccupancy } from '../../../src/hooks/properties/useProperties';

function Owed({ data: cents, error }) {
  if (cents === undefined) return error && <Text variant="caption">Amount not loaded</Text>;
  return (
    <>
      <Money cents={cents} tone={cents > 0 ? 'text' : 'soft'} />
      <Text variant="caption">owed</Text>
    </>
  );
}

export function PropertyRow({ property, books }) {
  const { navigate } = useNavigation();
  const propertyId = property.id;
  return (
    <Row
      icon={PROPERTY_TYPES[property.type].icon}
      tone={property.archived ? 'soft' : 'brand'}
      title={property.name}
      detail={useOccupancy(property)}
      lines={2}
      trailing={<Owed {...useOutstandingCents({ ...books, propertyId })} />}
      accessory={<Chevron />}
      onPress={() => navigate('Property', { propertyId })}
    />
  );
}
