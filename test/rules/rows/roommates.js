import { randomUUID } from 'node:crypto';

export default {
  'invites.add': {
    allow: ['landlord'],
    input: ({ leaseId }) => ({ id: randomUUID(), leaseId, contact: 'third@example.com' }),
  },
  'invites.removeTenant': {
    allow: ['landlord'],
    input: ({ leaseId, roommate }) => ({ leaseId, tenantId: roommate.uid }),
  },
};
