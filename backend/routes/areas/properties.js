import { createPropertyInput } from '@doorsill/domain/schemas/properties.js';
import { createProperty } from '../../controllers/properties/createProperty.js';

export default {
  actions: {
    create: { access: 'landlord', input: createPropertyInput, run: createProperty },
  },
};
