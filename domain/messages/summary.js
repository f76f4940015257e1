import { MINUTE } from '../durations.js';

/** Badges stop at "9+", so a summary never needs more of a conversation than this. */
export const SUMMARY_DEPTH = 10;

const EXCERPT_LENGTH = 120;
const QUIET_BETWEEN_NOTICES = 10 * MINUTE;

/** The start of a text on one line, cut between characters and never through one. */
export function excerptOf(text) {
  const characters = [...text.replace(/\s+/g, ' ').trim()];
  return characters.slice(0, EXCERPT_LENGTH).join('') + (characters.length > EXCERPT_LENGTH ? '…' : '');
}

export const previewOf = ({ text }) => excerptOf(text) || 'Photo';

/** A burst of messages earns one notice. An announcement always earns its own. */
function worthANotice(unread, readAt, notifiedAt) {
  const untold = unread.filter(({ sentAt }) => sentAt > notifiedAt);
  const isDue = notifiedAt <= readAt || untold[0]?.sentAt - notifiedAt >= QUIET_BETWEEN_NOTICES;
  return untold.find(({ announcement }) => announcement) ?? (isDue ? untold[0] : undefined);
}

/**
 * What a thread says of its conversation, worked out afresh from the `latest` messages (newest first) and each
 * member's `readAt`. So it comes out the same however often, and in whatever order, it is asked for.
 */
export function summarize({ thread, memberIds, latest, readAt }) {
  const [last] = latest;
  const summary = {
    lastMessage: { id: last.id, senderId: last.senderId, preview: previewOf(last) },
    updatedAt: last.sentAt,
    unread: {},
    unreadBy: [],
    notifiedAt: {},
  };
  const notices = [];

  for (const userId of memberIds) {
    const read = readAt[userId] ?? 0;
    const notified = thread.notifiedAt[userId] ?? 0;
    const unread = latest.filter(({ senderId, sentAt }) => senderId !== userId && sentAt > read);
    const message = worthANotice(unread, read, notified);
    summary.unread[userId] = unread.length;
    summary.notifiedAt[userId] = message ? unread[0].sentAt : notified;
    if (unread.length > 0) summary.unreadBy.push(userId);
    if (message) notices.push({ userId, message });
  }
  return { summary, notices };
}
