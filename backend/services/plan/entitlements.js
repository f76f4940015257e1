import { freeEntitlement } from '@doorsill/domain/plan/entitlement.js';

export const readEntitlement = async (work, userId) =>
  (await work.get(`entitlements/${userId}`)) ?? freeEntitlement(userId);

export const saveEntitlement = (work, entitlement, changes) =>
  work.save(`entitlements/${entitlement.userId}`, { ...entitlement, ...changes });
