import { unitName } from '@doorsill/domain/words.js';
import { useNavigation } from '@react-navigation/native';
import { FormField } from '../../../src/components/form';
import { FormScreen } from '../../../src/components/form/FormScreen';
import { WhenLoaded } from '../../../src/components/WhenLoaded';
import { useRenameUnitForm, useUnit } from '../../../src/hooks/properties/useUnits';

function RenameUnit({ unit }) {
  const { popTo } = useNavigation();
  const form = useRenameUnitForm(unit, () => popTo('Property', { propertyId: unit.propertyId }));
  return (
    <FormScreen
      title="Rename unit"
      subtitle={unitName(unit.label)}
      form={form}
      submit={{ label: 'Save name' }}
    >
      <FormField
        form={form}
        name="label"
        label="Name or number"
        hint="Its leases show the new name too."
        autoFocus
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}

export function RenameUnitScreen({ route }) {
  return (
    <WhenLoaded title="Rename unit" from={useUnit(route.params.unitId)} what="this unit" rows={1}>
      {(unit) => <RenameUnit unit={unit} />}
    </WhenLoaded>
  );
}
