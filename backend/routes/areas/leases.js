import { createLeaseInput } from '@doorsill/domain/schemas/leases.js';
import { createLease } from '../../controllers/leases/createLease.js';

export default {
  actions: {
    create: { access: 'landlord', input: createLeaseInput, run: createLease },
  },
};
