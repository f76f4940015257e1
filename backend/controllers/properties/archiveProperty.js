import { Refusal } from '@doorsill/domain/refusal.js';
import { unitName } from '@doorsill/domain/words.js';
import { atomically } from '../../services/atomic.js';
import { freeSlot } from '../../services/plan/slots.js';
import { changeProperty, liveLeasesOf } from '../../services/properties/changeProperty.js';
import { ownProperty } from '../../services/properties/ownership.js';

export function archiveProperty(context, { propertyId }) {
  return atomically(context, async (work) => {
    const property = await ownProperty(work, context, propertyId);
    if (property.archived) return;

    const [live] = await work.query(liveLeasesOf(context, propertyId).limit(1));
    if (live) {
      const message = `${unitName(live.unitLabel)} still has a lease. You can archive once every lease has ended.`;
      throw new Refusal('live_lease', message);
    }
    await freeSlot(work, context);
    changeProperty(work, property, { archived: true });
  });
}
