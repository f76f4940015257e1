import { monthOf } from '@doorsill/domain/calendar/dates.js';
import { SECOND } from '@doorsill/domain/durations.js';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { lastPostedLease } from '../../stores/landlord/sources';
import { useToday } from '../useClock';
import { useRecords } from '../useRecords';
import { useUid } from '../useSession';

/** Follows `value` while the screen is in front, at most once a second: on the 1st, payments arrive in bursts. */
function usePaced(value) {
  const inFront = useIsFocused();
  const [paced, setPaced] = useState({ value, resting: false });
  if (inFront && !paced.resting && value !== paced.value) setPaced({ value, resting: true });

  useEffect(() => {
    if (!paced.resting) return;
    const timer = setTimeout(() => setPaced({ ...paced, resting: false }), SECOND);
    return () => clearTimeout(timer);
  }, [paced]);

  return paced.value;
}

/**
 * What a landlord's totals are asked with. A sum cannot be listened to, so it is asked again when `revision`
 * changes, which is whenever money moves on any of their leases.
 */
export function useBooks() {
  const landlordId = useUid();
  const lastPosted = useRecords(lastPostedLease({ landlordId }));
  const { id, postedAt, entryCount, inFlightCents } = lastPosted.data?.[0] ?? {};
  const revision = usePaced([id, postedAt, entryCount, inFlightCents].join());
  return { landlordId, month: monthOf(useToday()), revision, lastPosted };
}
