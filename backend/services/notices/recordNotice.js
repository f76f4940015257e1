import { randomUUID } from 'node:crypto';
import { shardOf } from '../sweep.js';
import { WORDING } from './wording/index.js';

/** Records a notice for each of `userIds` in the same write as its cause. */
export function recordNotice(work, context, { userIds, kind, leaseId = null, facts }) {
  for (const userId of userIds) {
    work.create(`notices/${randomUUID()}`, {
      ...WORDING[kind](facts),
      userId,
      kind,
      leaseId,
      createdAt: context.now,
      shard: shardOf(userId),
    });
  }
}
