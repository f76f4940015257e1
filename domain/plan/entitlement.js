import { LIMITS } from '../limits.js';

export const isPlanActive = (entitlement, now) => (entitlement?.activeUntil ?? 0) > now;

/** The date decides, so a plan ends on time even when the sweep is late. */
export const propertyLimitAt = (entitlement, now) =>
  isPlanActive(entitlement, now) ? entitlement.propertyLimit : LIMITS.freeProperties;

export const freeEntitlement = (userId) => ({
  userId,
  propertyLimit: LIMITS.freeProperties,
  activeUntil: null,
  propertyCount: 0,
});
