import { previewNewEnd, untouchedUntil } from '@doorsill/domain/leases/newEnd.js';
import { proratedLastMonth } from '@doorsill/domain/leases/rentSchedule.js';
import { invoicesDueAfter } from '../../stores/leases/sources';
import { useToday } from '../useClock';
import { joinRecords, useRecords } from '../useRecords';

/**
 * What the last day in `form` would do, once `isAllowed(lease, endDate)`: an `outlook`, shaped like a result of
 * `useRecords`, and the `lastMonth` that could be prorated.
 */
export function useNewEndOutlook(lease, { input }, isAllowed) {
  const today = useToday(lease.timeZone);
  const isValid = input && isAllowed(lease, input.endDate);
  const later = useRecords(isValid ? invoicesDueAfter(lease.id, untouchedUntil(lease, input.endDate)) : null);
  if (!isValid) return { outlook: null, lastMonth: null };

  const fields = { endDate: input.endDate, prorateLastMonth: input.prorateLastMonth };
  return {
    outlook: joinRecords([later], (invoices) => previewNewEnd(lease, fields, invoices, today)),
    lastMonth: proratedLastMonth({ ...lease, ...fields }),
  };
}
