import { createAccountInput } from '@doorsill/domain/schemas/account.js';
import { noInput } from '@doorsill/domain/schemas/fields.js';
import { becomeLandlord } from '../../controllers/account/becomeLandlord.js';
import { createAccount } from '../../controllers/account/createAccount.js';

export default {
  actions: {
    create: { access: 'newcomer', input: createAccountInput, run: createAccount },
    becomeLandlord: { input: noInput, run: becomeLandlord },
  },
};
