import {
  addUnitsInput,
  createPropertyInput,
  editPropertyInput,
  propertyInput,
  renameUnitInput,
  unitInput,
} from '@doorsill/domain/schemas/properties.js';
import { addUnits } from '../../controllers/properties/addUnits.js';
import { archiveProperty } from '../../controllers/properties/archiveProperty.js';
import { createProperty } from '../../controllers/properties/createProperty.js';
import { editProperty } from '../../controllers/properties/editProperty.js';
import { removeUnit } from '../../controllers/properties/removeUnit.js';
import { renameUnit } from '../../controllers/properties/renameUnit.js';
import { restoreProperty } from '../../controllers/properties/restoreProperty.js';

export default {
  actions: {
    create: { access: 'landlord', input: createPropertyInput, run: createProperty },
    edit: { access: 'landlord', input: editPropertyInput, run: editProperty },
    archive: { access: 'landlord', input: propertyInput, run: archiveProperty },
    restore: { access: 'landlord', input: propertyInput, run: restoreProperty },
    addUnits: { access: 'landlord', input: addUnitsInput, run: addUnits },
    renameUnit: { access: 'landlord', input: renameUnitInput, run: renameUnit },
    removeUnit: { access: 'landlord', input: unitInput, run: removeUnit },
  },
};
