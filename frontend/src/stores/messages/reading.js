import { create } from 'zustand';

/** How far this device has shown each thread. It clears a badge before the server's summary catches up. */
export const seenStore = create(() => ({}));

const keyOf = (leaseId, uid) => `${leaseId} ${uid}`;

export const noteSeen = (leaseId, uid, sentAt) => seenStore.setState({ [keyOf(leaseId, uid)]: sentAt });

export function unreadIn(thread, uid, seen) {
  if (!thread?.lastMessage || seen[keyOf(thread.id, uid)] >= thread.updatedAt) return 0;
  // Someone who joined after the last message is not in the summary yet.
  return thread.unread[uid] ?? 1;
}
