import { Fact, RowCard, Section } from '../../../src/components';
import { FormField } from '../../../src/components/form';
import { FormScreen } from '../../../src/components/form/FormScreen';
import { useProperty } from '../../../src/hooks/properties/useProperties';
import { useAddUnitsForm } from '../../../src/hooks/properties/useUnits';
import { UnitsField } from './UnitsField';

export function AddUnitsScreen({ route, navigation }) {
  const { propertyId } = route.params;
  const property = useProperty(propertyId).data;
  const form = useAddUnitsForm(propertyId, () => navigation.popTo('Property', { propertyId }));
  return (
    <FormScreen title="Add units" subtitle={property?.name} form={form} submit={{ label: 'Save units' }}>
      <FormField form={form} name="units" as={UnitsField} autoFocus onSubmitEditing={form.submit} />
      <Section label="Examples">
        <RowCard>
          <Fact label="One unit" value="2B" />
          <Fact label="A few" value="1A, 1B, Garage" />
          <Fact label="A range" value="1–40" />
          <Fact label="A range with a name" value="Locker 1–12" />
        </RowCard>
      </Section>
    </FormScreen>
  );
}
