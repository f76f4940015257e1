import { atomically } from '../../services/atomic.js';
import { readEntitlement } from '../../services/plan/entitlements.js';
import { takeSlot } from '../../services/plan/slots.js';
import { changeProperty } from '../../services/properties/changeProperty.js';
import { ownProperty } from '../../services/properties/ownership.js';

export function restoreProperty(context, { propertyId }) {
  return atomically(context, async (work) => {
    const entitlement = await readEntitlement(work, context.uid);
    const property = await ownProperty(work, context, propertyId);
    if (!property.archived) return;
    takeSlot(work, context, entitlement);
    changeProperty(work, property, { archived: false });
  });
}
