import { noInput } from '@doorsill/domain/schemas/fields.js';
import { refreshPayouts } from '../../controllers/payouts/refreshPayouts.js';
import { startPayoutSetup } from '../../controllers/payouts/startPayoutSetup.js';

export default {
  actions: {
    refresh: { access: 'landlord', input: noInput, run: refreshPayouts },
    startSetup: { access: 'landlord', input: noInput, run: startPayoutSetup },
  },
};
