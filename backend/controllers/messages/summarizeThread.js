import { nameOf, roleOf, stillHere } from '@doorsill/domain/messages/people.js';
import { summarize, SUMMARY_DEPTH } from '@doorsill/domain/messages/summary.js';
import { atomically } from '../../services/atomic.js';
import { recordNotice } from '../../services/notices/recordNotice.js';

/** Runs after a message or a read marker is written. It ignores the event, which may be late or a repeat. */
export const summarizeThread = (context, { params: { leaseId } }) =>
  atomically(context, async (work) => {
    const path = `threads/${leaseId}`;
    // The thread is read first, so that a summary of older messages can never replace one of newer.
    const [thread, lease] = await work.getAll([path, `leases/${leaseId}`]);
    if (!thread || !lease) return;
    const [messages, markers] = await Promise.all([
      work.query(context.db.collection(`${path}/messages`).orderBy('sentAt', 'desc').limit(SUMMARY_DEPTH)),
      work.query(context.db.collection(`${path}/markers`)),
    ]);
    if (messages.length === 0) return;

    const { summary, notices } = summarize({
      thread,
      memberIds: stillHere(lease, lease.memberIds),
      latest: messages.map((message) => ({ ...message, sentAt: message.sentAt.toMillis() })),
      readAt: Object.fromEntries(markers.map(({ id, readAt }) => [id, readAt.toMillis()])),
    });
    work.update(path, summary);
    for (const { userId, message } of notices) {
      recordNotice(work, context, {
        userIds: [userId],
        kind: message.announcement ? 'announcement' : 'message',
        leaseId,
        facts: { lease, message, role: roleOf(lease, userId), name: nameOf(lease, message.senderId) },
      });
    }
  });
