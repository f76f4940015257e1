import { announceInput } from '@doorsill/domain/schemas/messages.js';
import { announce } from '../../controllers/messages/announce.js';
import { summarizeThread } from '../../controllers/messages/summarizeThread.js';

const MARKER = 'threads/{leaseId}/markers/{uid}';

export default {
  actions: { announce: { access: 'landlord', input: announceInput, run: announce } },
  triggers: {
    messageSent: { on: 'create', document: 'threads/{leaseId}/messages/{messageId}', run: summarizeThread },
    threadFirstRead: { on: 'create', document: MARKER, run: summarizeThread },
    threadRead: { on: 'update', document: MARKER, run: summarizeThread },
  },
};
