import { adapters } from './adapters';

/**
 * The app stores' billing, for the plan.
 *
 * - `getPlan()` gives the store's offer: `{ title, priceText, period, propertyLimit }`, with the price as the
 *   store words it and `period` as `month` or `year`.
 * - `purchase({ userId })` shows the store's sheet, attaches `userId` to the purchase, has the server redeem
 *   its receipt, and gives the entitlement: `{ propertyLimit, activeUntil }`.
 * - `restore({ userId })` redeems what the store account already holds and gives the entitlement.
 * - `manage({ userId })` opens the store's own page for cancelling the subscription.
 *
 * `purchase` throws a `Refusal` whose reason is `cancelled`, `failed` or `pending` where nothing was granted.
 */
export const { billing } = adapters;
