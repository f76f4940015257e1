import { recordNotice } from '../notices/recordNotice.js';

const telling = (whom) => (work, context, kind, facts) =>
  recordNotice(work, context, { userIds: whom(facts.lease), kind, leaseId: facts.lease.id, facts });

/** Each records a notice about `facts.lease`. */
export const tellTenants = telling((lease) => lease.tenantIds);
export const tellLandlord = telling((lease) => [lease.landlordId]);
