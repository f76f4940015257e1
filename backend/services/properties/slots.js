import { freeEntitlement, propertyLimitAt } from '@doorsill/domain/plan/entitlement.js';
import { Refusal } from '@doorsill/domain/refusal.js';

const pathOf = (uid) => `entitlements/${uid}`;

export const readEntitlement = async (work, uid) => (await work.get(pathOf(uid))) ?? freeEntitlement(uid);

/** The count sits on the entitlement, so of two saves that want the last slot only one can commit. */
export async function takeSlot(work, { uid, now }) {
  const entitlement = await readEntitlement(work, uid);
  const limit = propertyLimitAt(entitlement, now);
  if (entitlement.propertyCount >= limit) {
    throw new Refusal('plan_limit', `Your plan covers ${limit} properties. Upgrade or archive one first.`);
  }
  work.save(pathOf(uid), { ...entitlement, propertyCount: entitlement.propertyCount + 1 });
}
