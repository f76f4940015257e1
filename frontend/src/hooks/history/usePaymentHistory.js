import { paymentCountOf, paymentsOf } from '../../stores/history/sources';
import { joinRecords, useRecords } from '../useRecords';
import { useUid } from '../useSession';

const STATUSES_IN = {
  processing: ['pending', 'processing'],
  succeeded: ['succeeded'],
  failed: ['failed'],
  refunded: ['refunded'],
};

const withStatus = (payments, statuses) => payments.filter(({ status }) => statuses.includes(status));

const useAllPayments = () => useRecords(paymentsOf(useUid()));

/** Home reads the history's own first page, so the history is saved for offline before it is ever opened. */
export const useLatestPayments = (count) =>
  joinRecords([useAllPayments()], (payments) => payments.slice(0, count));

/** The server is asked only about a history that is longer than what is in hand. */
function useCount(all, filter) {
  const uid = useUid();
  const inHand = all.data && withStatus(all.data, STATUSES_IN[filter]).length;
  const total = useRecords(
    all.hasMore ? paymentCountOf(uid, STATUSES_IN[filter]) : null,
    `${all.data?.[0]?.id} ${inHand}`,
  );
  return all.hasMore ? total.data?.count : inHand;
}

/** `filter` is `all` or a key of `counts`. */
export function usePaymentHistory(filter) {
  const uid = useUid();
  const all = useAllPayments();
  const statuses = STATUSES_IN[filter];
  const filtered = useRecords(statuses && all.hasMore && all.current ? paymentsOf(uid, statuses) : null);

  const counts = {
    processing: useCount(all, 'processing'),
    succeeded: useCount(all, 'succeeded'),
    failed: useCount(all, 'failed'),
    refunded: useCount(all, 'refunded'),
  };
  const known = Object.values(counts);
  counts.all = known.includes(undefined) ? undefined : known.reduce((sum, count) => sum + count);

  if (!statuses) return { payments: all, counts };
  const inHand = joinRecords([all], (payments) => withStatus(payments, statuses));
  return { payments: all.hasMore && all.current ? filtered : inHand, counts };
}
