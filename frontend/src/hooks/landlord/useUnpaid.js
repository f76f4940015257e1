import { HOUR } from '@doorsill/domain/durations.js';
import { PAGE_SIZE } from '../../config/paging';
import {
  lateCount,
  leasesByLateness,
  leasesInFlight,
  outstandingInvoices,
  upcomingInvoices,
} from '../../stores/landlord/sources';
import { useNow } from '../useClock';
import { useRecords } from '../useRecords';

const SOURCES = {
  late: leasesByLateness,
  outstanding: outstandingInvoices,
  sent: leasesInFlight,
  upcoming: upcomingInvoices,
};

function onlyLate(result, now) {
  const data = result.data?.filter(({ lateAt }) => lateAt <= now);
  return { ...result, data, hasMore: result.hasMore && data?.length === result.data?.length };
}

/** The leases or invoices behind one of home's figures. */
export function useUnpaidList(books, list) {
  const now = useNow();
  const result = useRecords({ ...SOURCES[list](books), pageSize: PAGE_SIZE });
  return list === 'late' ? onlyLate(result, now) : result;
}

/** The `limit` leases that are latest, and the `count` of all the late ones once that is known. */
export function useLatestLeases(books, limit) {
  const now = useNow();
  const late = onlyLate(useRecords({ ...leasesByLateness(books), limit }), now);
  const mayBeMore = late.data?.length === limit;
  const total = useRecords(mayBeMore ? lateCount(books, now - (now % HOUR)) : null, books.revision);
  return { ...late, count: mayBeMore ? total.data?.count : late.data?.length };
}
