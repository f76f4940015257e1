import { dateAt } from '../calendar/format.js';

const fromOutbox = (item) => ({ ...item.input, id: item.id, sentAt: item.createdAt, outboxItem: item });

/**
 * Stored messages (newest first) and outbox items (oldest first) as one list, newest first, with each message once.
 * Firestore lists a write before the server has taken it, so the outbox has the last word until the item is sent.
 */
export function withUnsent(stored, outboxItems) {
  const storedIds = new Set(stored.map(({ id }) => id));
  const oldestListed = outboxItems.findIndex(({ id }) => storedIds.has(id));
  // A sent item from before the oldest that is listed has only dropped off the page.
  const unsent = outboxItems.filter(
    ({ id, state }, index) => state !== 'sent' || (index > oldestListed && !storedIds.has(id)),
  );
  const unsentIds = new Set(unsent.map(({ id }) => id));
  return [...unsent.map(fromOutbox).reverse(), ...stored.filter(({ id }) => !unsentIds.has(id))];
}

/**
 * Adds to each message, newest first, whether it `opensDay` and `opensRun` of one sender's. The newest of the
 * viewer's own that anyone else has read also gets those readers' markers as `readBy`.
 */
export function layOut(messages, markers, uid) {
  const readersOf = ({ sentAt }) => markers.filter(({ id, readAt }) => id !== uid && readAt >= sentAt);
  const lastRead = messages.find(
    (message) => message.senderId === uid && !message.outboxItem && readersOf(message).length > 0,
  );
  const days = messages.map(({ sentAt }) => dateAt(sentAt));

  return messages.map((message, index) => {
    const before = messages[index + 1];
    const opensDay = !before || days[index] > days[index + 1];
    return {
      ...message,
      mine: message.senderId === uid,
      opensDay,
      opensRun: opensDay || before.senderId !== message.senderId,
      readBy: message === lastRead ? readersOf(message) : null,
    };
  });
}
