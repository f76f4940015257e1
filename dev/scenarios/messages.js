import { randomUUID } from 'node:crypto';

// Firestore stamps the app's messages with the real time, so none made here may lie ahead of that.
const present = async (world) => Math.min(await world.services.clock.now(), Date.now());

/**
 * Writes `messages`, `[{ from, text, photoKey, sentAt }]` oldest first, as their senders' apps would, and runs the
 * trigger. Those without a `sentAt` are dated now.
 */
export async function givenMessages(world, leaseId, messages) {
  const thread = await world.read(`threads/${leaseId}`);
  const start = Math.max((await present(world)) - messages.length, thread.lastMessage ? thread.updatedAt : 0);
  const writer = world.db.bulkWriter();
  messages.forEach(({ from, text = '', photoKey = null, sentAt }, index) => {
    const id = randomUUID();
    writer.create(world.db.doc(`threads/${leaseId}/messages/${id}`), {
      id,
      threadId: leaseId,
      senderId: from.uid,
      text,
      photoKey,
      sentAt: new Date(sentAt ?? start + index + 1),
    });
  });
  await writer.close();
  await world.backend.trigger('messageSent', { params: { leaseId } });
}

/** Marks everything in the thread as read by `person`. */
export async function readThread(world, person, leaseId) {
  const { updatedAt } = await world.read(`threads/${leaseId}`);
  const readAt = new Date(Math.max(await present(world), updatedAt + 1));
  await world.db.doc(`threads/${leaseId}/markers/${person.uid}`).set({ readAt });
  await world.backend.trigger('threadRead', { params: { leaseId } });
}
