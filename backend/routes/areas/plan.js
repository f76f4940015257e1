import { redeemInput } from '@doorsill/domain/schemas/plan.js';
import { receiveStoreNotification } from '../../controllers/plan/receiveStoreNotification.js';
import { redeemReceipt } from '../../controllers/plan/redeemReceipt.js';
import { syncPurchase } from '../../services/plan/syncPurchase.js';

export default {
  actions: { redeem: { access: 'landlord', input: redeemInput, run: redeemReceipt } },
  webhooks: { storeWebhook: receiveStoreNotification },
  sweep: { purchases: { collection: 'purchases', dueField: 'nextCheckAt', run: syncPurchase } },
};
