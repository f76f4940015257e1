import { timelineOf } from '@doorsill/domain/repairs/requests.js';
import { notesOf, requestById } from '../../stores/repairs/sources';
import { useLease } from '../useLease';
import { joinRecords, useRecords } from '../useRecords';
import { useUid } from '../useSession';

export function useRequest(requestId) {
  const uid = useUid();
  const found = useRecords(requestById(requestId));
  return joinRecords([found, useLease(found.data?.leaseId)], (request, lease) => ({
    request,
    lease,
    isLandlord: lease.landlordId === uid,
  }));
}

/** The request carries its own moves, so they show even where its `notes` cannot be had. */
export function useTimeline(request) {
  const hasNotes = request.sequence > request.history.length;
  const notes = useRecords(hasNotes ? notesOf(request) : null);
  return { notes, entries: timelineOf(request, notes.data ?? [], notes.hasMore) };
}
