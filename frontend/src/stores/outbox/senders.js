import { call } from '../../services/api';
import { writeMessage } from '../../services/conversations';

/** All that may wait and be retried. Each is safe to run twice. A payment is never retried, so it has no sender. */
export const SENDERS = {
  request: ({ id, leaseId, input }) => call('repairs.create', { ...input, id, leaseId }),
  message: ({ id, leaseId, input }) => writeMessage({ ...input, id, threadId: leaseId }),
  upload: ({ input }) => call('documents.add', input),
};
