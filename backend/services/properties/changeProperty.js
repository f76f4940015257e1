import { queryRecords } from '../records.js';

/**
 * A property is the gate for its units and for new leases: saving a lease changes it too, so of two such
 * writes one decides again. The count makes this a change even where `fields` holds nothing new.
 */
export const changeProperty = (work, property, fields) =>
  work.update(`properties/${property.id}`, { ...fields, editCount: property.editCount + 1 });

export const leasesWhere = ({ db }, field, id) => db.collection('leases').where(field, '==', id);

export const liveLeasesOf = (context, propertyId) =>
  leasesWhere(context, 'propertyId', propertyId).where('status', '==', 'active');

/** Copied names depend on nothing else in a lease, so these writes do not lose to a payment that lands meanwhile. */
export async function copyOntoLeases(work, leases, names) {
  for (const { id } of await queryRecords(leases.select())) work.update(`leases/${id}`, names);
}
