import { invoiceById } from '../../stores/history/sources';
import { useCurrentLease, useLease } from '../useLease';
import { joinRecords, useRecords } from '../useRecords';

/** An invoice with its lease. An open one comes from the lease, which knows its money in flight and is saved offline. */
export function useInvoice(invoiceId) {
  const openIn = (lease) => lease?.openInvoices.find(({ id }) => id === invoiceId);
  const stored = useRecords(invoiceById(invoiceId));
  const { leases } = useCurrentLease();
  const lease = useLease(stored.data?.leaseId ?? leases.find(openIn)?.id);
  const open = openIn(lease.data);

  return joinRecords(open ? [lease] : [lease, stored], (itsLease, closed) => ({
    lease: itsLease,
    invoice: open ?? { ...closed, inFlightCents: 0 },
  }));
}
