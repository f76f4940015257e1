import { atomically } from '../../services/atomic.js';
import { changeProperty, copyOntoLeases, leasesWhere } from '../../services/properties/changeProperty.js';
import { ownProperty, ownUnit } from '../../services/properties/ownership.js';
import { labelled, refuseRepeats, unitsOf } from '../../services/properties/units.js';

export function renameUnit(context, { unitId, label }) {
  return atomically(context, async (work) => {
    const { propertyId } = await ownUnit(work, context, unitId);
    const property = await ownProperty(work, context, propertyId);
    const others = (await unitsOf(context, propertyId)).filter(({ id }) => id !== unitId);
    refuseRepeats('label', others, [label]);

    changeProperty(work, property);
    work.update(`units/${unitId}`, labelled(label));
    await copyOntoLeases(work, leasesWhere(context, 'unitId', unitId), { unitLabel: label });
  });
}
