import { useStore } from 'zustand';
import { HIGHEST_COUNT } from '../../components/CountBadge';
import { seenStore, unreadIn } from '../../stores/messages/reading';
import { threadOf, threadsOfLandlord } from '../../stores/messages/sources';
import { useEachRecord } from '../useEachRecord';
import { useCurrentLease } from '../useLease';
import { useRecords } from '../useRecords';
import { useRole, useUid } from '../useSession';

/** The thread of each of a tenant's leases. The rules look a lease up for each, so one query cannot fetch them. */
export const useThreadsOf = (leases) => useEachRecord(leases.map(({ id }) => threadOf(id)));

export function useUnreadIn(threads) {
  const uid = useUid();
  return useStore(seenStore, (seen) =>
    threads.reduce((total, thread) => total + unreadIn(thread, uid, seen), 0),
  );
}

/** The count on the Messages tab: unread messages in the threads of the role in view. */
export function useUnreadThreads() {
  const source = threadsOfLandlord(useUid(), { unreadOnly: true }, HIGHEST_COUNT + 1);
  const asLandlord = useRecords(useRole() === 'landlord' ? source : null).data ?? [];
  const asTenant = useThreadsOf(useCurrentLease().leases);
  return useUnreadIn([...asLandlord, ...asTenant]);
}
