import { AddUnitsScreen } from './AddUnitsScreen';
import { PropertiesScreen } from './PropertiesScreen';
import { PropertyFormScreen } from './PropertyFormScreen';
import { PropertyScreen } from './PropertyScreen';
import { RenameUnitScreen } from './RenameUnitScreen';

export default {
  screens: {
    Properties: PropertiesScreen,
    PropertyForm: PropertyFormScreen,
    Property: PropertyScreen,
    AddUnits: AddUnitsScreen,
    RenameUnit: RenameUnitScreen,
  },
};
