import { LIMITS } from '../limits.js';

export const isPlanActive = (entitlement, now) => (entitlement?.activeUntil ?? 0) > now;

/** The date decides, so a plan ends on time even when the sweep is late. */
export const propertyLimitAt = (entitlement, now) =>
  isPlanActive(entitlement, now) ? entitlement.propertyLimit : LIMITS.freeProperties;

const latestBy = (purchases, field) =>
  purchases.filter((purchase) => purchase[field] !== null).sort((a, b) => b[field] - a[field])[0];

/** What a user's purchases grant. Purchases never add up: the one that runs longest counts. */
export function grantOf(purchases, now) {
  const longest = latestBy(purchases, 'activeUntil');
  return {
    propertyLimit: propertyLimitAt(longest, now),
    activeUntil: longest?.activeUntil ?? null,
    renews: longest?.renews ?? false,
    lastPurchaseStatus: latestBy(purchases, 'sequence')?.status ?? null,
  };
}

export const freeEntitlement = (userId) => ({ ...grantOf([], 0), userId, propertyCount: 0 });

/** `renewing`, `ending` (cancelled, but paid up), `pending`, `declined`, `lapsed` or `free`. */
export function planStateAt(entitlement, now) {
  if (isPlanActive(entitlement, now)) return entitlement.renews ? 'renewing' : 'ending';
  if (['pending', 'declined'].includes(entitlement.lastPurchaseStatus)) return entitlement.lastPurchaseStatus;
  return entitlement.activeUntil ? 'lapsed' : 'free';
}
