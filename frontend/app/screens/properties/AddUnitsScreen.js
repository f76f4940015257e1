import { Fact, RowCard, Section } from '../../../src/components';
import { FormField } from '../../../src/components/form';
import { useProperty } from '../../../src/hooks/properties/useProperties';
import { useAddUnitsForm } from '../../../src/hooks/properties/useUnits';
import { SaveScreen } from './SaveScreen';
import { UnitsField } from './UnitsField';

export function AddUnitsScreen({ route, navigation }) {
  const { propertyId } = route.params;
  const property = useProperty(propertyId).data;
  const form = useAddUnitsForm(propertyId, () => navigation.popTo('Property', { propertyId }));
  return (
    <SaveScreen title="Add units" subtitle={property?.name} form={form} saveLabel="Save units">
      <FormField form={form} name="units" as={UnitsField} autoFocus onSubmitEditing={form.submit} />
      <Section label="Examples">
        <RowCard>
          <Fact label="One unit" value="2B" />
          <Fact label="A few" value="1A, 1B, Garage" />
          <Fact label="A range" value="1–40" />
          <Fact label="A range with a name" value="Locker 1–12" />
        </RowCard>
      </Section>
    </SaveScreen>
  );
}
