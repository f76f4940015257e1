import { sortKeyOf } from '@doorsill/domain/properties/names.js';
import { atomically } from '../../services/atomic.js';
import { endMomentOf } from '../../services/leases/occupancy.js';
import { postToLedger } from '../../services/ledger/postToLedger.js';
import {
  changeProperty,
  copyOntoLeases,
  leasesWhere,
  liveLeasesOf,
} from '../../services/properties/changeProperty.js';
import { ownProperty } from '../../services/properties/ownership.js';

export function editProperty(context, { propertyId, ...details }) {
  const { name, type, addressText, timeZone } = details;

  return atomically(context, async (work) => {
    const property = await ownProperty(work, context, propertyId);
    changeProperty(work, property, { ...details, sortKey: sortKeyOf(name) });

    if (timeZone !== property.timeZone) {
      // The ledger writer works out again when each lease turns late and is next billed.
      for (const lease of await work.query(liveLeasesOf(context, propertyId))) {
        const endsAt = endMomentOf({ ...lease, timeZone });
        postToLedger(work, context, lease, (journal) => journal.changeLease({ timeZone, endsAt }));
      }
    }
    const names = { propertyName: name, propertyType: type, addressText };
    await copyOntoLeases(work, leasesWhere(context, 'propertyId', propertyId), names);
  });
}
