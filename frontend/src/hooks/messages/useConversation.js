import { layOut, withUnsent } from '@doorsill/domain/messages/conversation.js';
import { useEffect, useMemo } from 'react';
import { writeReadMarker } from '../../services/conversations';
import { noteSeen } from '../../stores/messages/reading';
import { markersOf, messagesOf } from '../../stores/messages/sources';
import { useOutbox } from '../outbox/useOutbox';
import { useInFront } from '../useInFront';
import { useRecords } from '../useRecords';
import { useUid } from '../useSession';

function useReadMarker(leaseId, messages, markers) {
  const uid = useUid();
  const inFront = useInFront();
  const newestAt = messages.data?.[0]?.sentAt;
  const receivedAt = messages.data?.find(({ senderId }) => senderId !== uid)?.sentAt;
  const readAt = markers.data?.find(({ id }) => id === uid)?.readAt ?? 0;
  // A marker takes the server's time, so one written offline would also cover messages that were never shown.
  const isBehind = inFront && messages.current && markers.current && receivedAt > readAt;

  useEffect(() => {
    if (inFront && newestAt) noteSeen(leaseId, uid, newestAt);
  }, [inFront, leaseId, uid, newestAt]);

  useEffect(() => {
    // If it is refused the thread stays unread, and the next visit tries again.
    if (isBehind) writeReadMarker(leaseId, uid).catch(() => {});
  }, [isBehind, leaseId, uid, receivedAt]);
}

/** A thread's `messages`, newest first, with those still to be sent. Showing them marks them read. */
export function useConversation(leaseId) {
  const uid = useUid();
  const stored = useRecords(messagesOf(leaseId));
  const markers = useRecords(markersOf(leaseId));
  const outbox = useOutbox('message');
  useReadMarker(leaseId, stored, markers);

  const messages = useMemo(() => {
    const unsent = outbox.filter((item) => item.leaseId === leaseId);
    return layOut(withUnsent(stored.data ?? [], unsent), markers.data ?? [], uid);
  }, [stored.data, markers.data, outbox, leaseId, uid]);

  return { stored, messages };
}
