import { unitName } from '@doorsill/domain/words.js';
import { useNavigation } from '@react-navigation/native';
import { FormField } from '../../../src/components/form';
import { useRenameUnitForm, useUnit } from '../../../src/hooks/properties/useUnits';
import { RecordScreen } from './RecordScreen';
import { SaveScreen } from './SaveScreen';

function RenameUnit({ unit }) {
  const { popTo } = useNavigation();
  const form = useRenameUnitForm(unit, () => popTo('Property', { propertyId: unit.propertyId }));
  return (
    <SaveScreen title="Rename unit" subtitle={unitName(unit.label)} form={form} saveLabel="Save name">
      <FormField
        form={form}
        name="label"
        label="Name or number"
        hint="Its leases show the new name too."
        autoFocus
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
    </SaveScreen>
  );
}

export function RenameUnitScreen({ route }) {
  return (
    <RecordScreen title="Rename unit" from={useUnit(route.params.unitId)} what="this unit" rows={1}>
      {(unit) => <RenameUnit unit={unit} />}
    </RecordScreen>
  );
}
