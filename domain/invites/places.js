import { LIMITS } from '../limits.js';
import { isUsable } from './validity.js';

/** How many more tenants a lease can take, if each of `invites` that still works is accepted. */
export const placesLeft = (lease, invites = [], now) =>
  LIMITS.tenantsPerLease - lease.tenantIds.length - invites.filter((invite) => isUsable(invite, now)).length;
