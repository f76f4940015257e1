import { anyLeaseWithTenant } from '../../stores/landlord/sources';
import { propertiesOf } from '../../stores/properties/sources';
import { joinRecords, useRecords } from '../useRecords';

/** How far a landlord has come: a `property`, a `lease`, and whether any tenant has joined. */
export const useSetup = (books) =>
  joinRecords(
    [
      useRecords({ ...propertiesOf(books.landlordId, false), limit: 1 }),
      books.lastPosted,
      useRecords(anyLeaseWithTenant(books)),
    ],
    ([property], [lease], accepted) => ({ property, lease, hasTenant: accepted.length > 0 }),
  );
