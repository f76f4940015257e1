/**
 * The app stores, as the server asks them about the plan.
 *
 * - `verifyReceipt(receipt)` gives `{ storeId, buyerId }`, or null where the store did not issue that receipt
 *   for this app's plan. `storeId` stays the same through renewals. `buyerId` is the user id that the app
 *   attached to the purchase.
 * - `readNotification({ body, headers })` gives the same for a store's notice of a change, or null where its
 *   signature does not hold.
 * - `getPurchase(storeId)` gives the present `{ status, propertyLimit, activeUntil, renews }`. `status` is
 *   `pending`, `declined`, `active` or `lapsed`. `activeUntil` is null until it has been paid for, includes any
 *   grace period, and after a refund is the moment of the refund.
 *
 * Each throws where the store cannot be reached.
 */
export const STORE_METHODS = ['verifyReceipt', 'readNotification', 'getPurchase'];
