// The count of properties sits on the entitlement, so of two saves that want the last slot only one commits.
import { isPlanActive, propertyLimitAt } from '@doorsill/domain/plan/entitlement.js';
import { Refusal } from '@doorsill/domain/refusal.js';
import { readEntitlement, saveEntitlement } from './entitlements.js';

/** Read `entitlement` before the property, so that a repeated call is never refused for its own slot. */
export function takeSlot(work, { now }, entitlement) {
  const limit = propertyLimitAt(entitlement, now);
  if (entitlement.propertyCount >= limit) {
    throw isPlanActive(entitlement, now)
      ? new Refusal('plan_full', `Your plan covers ${limit} properties. Archive one to make room.`)
      : new Refusal('needs_upgrade', `The free plan covers ${limit} properties. Upgrade, or archive one.`);
  }
  saveEntitlement(work, entitlement, { propertyCount: entitlement.propertyCount + 1 });
}

export async function freeSlot(work, { uid }) {
  const entitlement = await readEntitlement(work, uid);
  saveEntitlement(work, entitlement, { propertyCount: entitlement.propertyCount - 1 });
}
