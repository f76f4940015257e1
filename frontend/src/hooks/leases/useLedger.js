import { entryOfPayment, latestEntriesOf, ledgerOfLease } from '../../stores/leases/sources';
import { useRecords } from '../useRecords';

export const useLedger = (leaseId) => useRecords(ledgerOfLease(leaseId));

export const useLatestEntries = (leaseId, count) => useRecords(latestEntriesOf(leaseId, count));

/** The entry of the payment that left the lease's latest credit. Credit that the landlord gave has none. */
export const useEntryBehindCredit = ({ id, credits }) =>
  useRecords(entryOfPayment(id, credits.at(-1).sourceId)).data?.[0];
