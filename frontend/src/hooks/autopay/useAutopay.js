import { autopaysOf } from '../../stores/autopay/sources';
import { joinRecords, useRecords } from '../useRecords';
import { useUid } from '../useSession';

/** The tenant's autopay on a lease, or null if they never had one. */
export const useAutopay = (leaseId) =>
  joinRecords(
    [useRecords(autopaysOf(useUid()))],
    (all) => all.find((autopay) => autopay.leaseId === leaseId) ?? null,
  );
