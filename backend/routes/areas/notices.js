import { deviceInput } from '@doorsill/domain/schemas/notices.js';
import { registerDevice } from '../../controllers/notices/registerDevice.js';
import { retryNotice } from '../../controllers/notices/retryNotice.js';
import { unregisterDevice } from '../../controllers/notices/unregisterDevice.js';

export default {
  actions: {
    registerDevice: { input: deviceInput, run: registerDevice },
    unregisterDevice: { input: deviceInput, run: unregisterDevice },
  },
  sweep: {
    noticeRetries: { collection: 'notices', dueField: 'retryAt', run: retryNotice },
  },
};
