import { noInput } from '@doorsill/domain/schemas/fields.js';
import { deviceInput, remindedLeaseInput } from '@doorsill/domain/schemas/notices.js';
import { registerDevice } from '../../controllers/notices/registerDevice.js';
import { retryNotice } from '../../controllers/notices/retryNotice.js';
import { unregisterAllDevices, unregisterDevice } from '../../controllers/notices/unregisterDevice.js';
import { alertLandlord } from '../../controllers/reminders/alertLandlord.js';
import { listSentReminders } from '../../controllers/reminders/listSentReminders.js';
import { remindByHand } from '../../controllers/reminders/remindByHand.js';
import { sendReminder } from '../../controllers/reminders/sendReminder.js';

export default {
  actions: {
    registerDevice: { access: 'keyholder', input: deviceInput, run: registerDevice },
    unregisterDevice: { input: deviceInput, run: unregisterDevice },
    unregisterAllDevices: { access: 'keyholder', input: noInput, run: unregisterAllDevices },
    remind: { access: 'landlord', input: remindedLeaseInput, run: remindByHand },
    remindersSent: { access: 'landlord', input: remindedLeaseInput, run: listSentReminders },
  },
  sweep: {
    reminders: { collection: 'reminders', dueField: 'sendAt', run: sendReminder },
    lateAlerts: { collection: 'reminders', dueField: 'alertAt', run: alertLandlord },
    noticeRetries: { collection: 'notices', dueField: 'retryAt', run: retryNotice },
  },
};
