import { Refusal } from '@doorsill/domain/refusal.js';
import { syncPurchase } from '../../services/plan/syncPurchase.js';

/** Notifications repeat and arrive out of order, so one only says which purchase to ask the store about. */
export async function receiveStoreNotification(context, request) {
  const purchase = await context.store.readNotification(request);
  if (!purchase) throw new Refusal('forbidden', 'The signature does not match.');
  await syncPurchase(context, purchase);
}
