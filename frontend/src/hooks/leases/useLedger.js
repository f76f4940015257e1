import { latestEntriesOf, ledgerOfLease } from '../../stores/leases/sources';
import { useRecords } from '../useRecords';

export const useLedger = (leaseId) => useRecords(ledgerOfLease(leaseId));

export const useLatestEntries = (leaseId, count) => useRecords(latestEntriesOf(leaseId, count));
