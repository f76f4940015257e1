import { Refusal } from '@doorsill/domain/refusal.js';
import { syncPurchase } from '../../services/plan/syncPurchase.js';

export async function redeemReceipt(context, { receipt }) {
  const purchase = await context.store.verifyReceipt(receipt);
  if (!purchase) throw new Refusal('invalid', 'The store doesn’t recognize that purchase.');
  return syncPurchase(context, purchase, context.uid);
}
