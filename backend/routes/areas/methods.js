import { noInput } from '@doorsill/domain/schemas/fields.js';
import { methodInput, saveMethodInput } from '@doorsill/domain/schemas/payments.js';
import { listMethods } from '../../controllers/methods/listMethods.js';
import { removeMethod } from '../../controllers/methods/removeMethod.js';
import { saveMethod } from '../../controllers/methods/saveMethod.js';
import { setDefaultMethod } from '../../controllers/methods/setDefaultMethod.js';
import { resumeMethodSetup, startMethodSetup } from '../../controllers/methods/startMethodSetup.js';

export default {
  actions: {
    startSetup: { input: noInput, run: startMethodSetup },
    resumeSetup: { input: methodInput, run: resumeMethodSetup },
    save: { input: saveMethodInput, run: saveMethod },
    list: { input: noInput, run: listMethods },
    setDefault: { input: methodInput, run: setDefaultMethod },
    remove: { input: methodInput, run: removeMethod },
  },
};
