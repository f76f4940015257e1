import { within } from '@doorsill/domain/properties/scope.js';
import { PAGE_SIZE } from '../../config/paging';

export const propertyById = (propertyId) => ({ doc: `properties/${propertyId}` });

const properties = (landlordId, archived) => ({
  collection: 'properties',
  where: [...within({ landlordId }), ['archived', '==', archived]],
});

export const propertiesOf = (landlordId, archived) => ({
  ...properties(landlordId, archived),
  orderBy: [['sortKey']],
});

export const propertyTotals = (landlordId) => ({ ...properties(landlordId, false), totals: ['unitCount'] });

export const unitById = (unitId) => ({ doc: `units/${unitId}` });

export const unitsOf = (scope) => ({ collection: 'units', where: within(scope), orderBy: [['sortKey']] });

const leases = (scope, status, ...filters) => ({
  collection: 'leases',
  where: [...within(scope), ['status', '==', status], ...filters],
});

export const leasesOf = (scope, status) => ({
  ...leases(scope, status),
  orderBy: [['startDate', 'desc']],
  pageSize: PAGE_SIZE,
});

/** A unit's leases never overlap, so each one that has begun and not ended is one occupied unit. */
export const occupiedUnits = (scope, today) => ({
  ...leases(scope, 'active', ['startDate', '<=', today]),
  totals: [],
});
