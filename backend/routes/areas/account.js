import { createAccountInput } from '@doorsill/domain/schemas/account.js';
import { createAccount } from '../../controllers/account/createAccount.js';

export default {
  actions: {
    create: { access: 'newcomer', input: createAccountInput, run: createAccount },
  },
};
