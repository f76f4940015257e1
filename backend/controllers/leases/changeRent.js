import { changesNothing, checkRentChange, withRentChange } from '@doorsill/domain/leases/rentChange.js';
import { rentOn } from '@doorsill/domain/leases/rentSchedule.js';
import { changeOwnLease } from '../../services/leases/changeOwnLease.js';
import { tellTenants } from '../../services/leases/tell.js';

export const changeRent = (context, { leaseId, ...change }) =>
  changeOwnLease(context, leaseId, (work, lease, today) => {
    if (changesNothing(lease, change)) return;
    checkRentChange(lease, change, today);

    work.update(`leases/${leaseId}`, { rentChanges: withRentChange(lease, change) });
    tellTenants(work, context, 'rent_changed', { lease, ...change, wasCents: rentOn(lease, change.from) });
  });
