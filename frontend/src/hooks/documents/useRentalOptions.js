import { otherSideOf } from '@doorsill/domain/messages/people.js';
import { LIMITS } from '@doorsill/domain/limits.js';
import { unitName } from '@doorsill/domain/words.js';
import { PROPERTY_TYPES } from '../../config/propertyTypes';
import { leasesOf, propertiesOf } from '../../stores/properties/sources';
import { joinRecords, useRecords } from '../useRecords';
import { useUid } from '../useSession';

/** A landlord's properties, as the options of a choice. */
export function usePropertyOptions() {
  const toOption = ({ id, name, type }) => ({ value: id, label: name, icon: PROPERTY_TYPES[type].icon });
  return joinRecords([useRecords(propertiesOf(useUid(), false))], (properties) => properties.map(toOption));
}

/** The same for the live leases of one property. */
export function useLeaseOptions(propertyId) {
  const landlordId = useUid();
  const source = { ...leasesOf({ landlordId, propertyId }, 'active'), pageSize: 2 * LIMITS.unitsPerProperty };
  const toOption = (lease) => ({
    value: lease.id,
    label: `${unitName(lease.unitLabel)} · ${otherSideOf(lease, landlordId)}`,
  });
  const byLabel = (a, b) => a.label.localeCompare(b.label, 'en', { numeric: true });
  return joinRecords([useRecords(source)], (leases) => leases.map(toOption).sort(byLabel));
}
