import { randomUUID } from 'node:crypto';
import { givenRequest, moveRequest } from '../../../dev/scenarios/repairs.js';
import { MEMBERS, TENANTS } from '../support/actors.js';

const onNewRequest = async ({ tenant, leaseId }) => ({
  id: randomUUID(),
  requestId: await givenRequest(tenant, { leaseId }),
});

export default {
  'repairs.create': {
    allow: TENANTS,
    input: ({ leaseId }) => ({ id: randomUUID(), leaseId, title: 'No hot water', category: 'plumbing' }),
  },
  'repairs.move': {
    allow: ['landlord'],
    input: async (scene) => ({ ...(await onNewRequest(scene)), status: 'resolved' }),
  },
  'repairs.addNote': {
    allow: MEMBERS,
    input: async (scene) => ({ ...(await onNewRequest(scene)), text: 'Any news?' }),
  },
  'repairs.stillAProblem': {
    allow: TENANTS,
    async input(scene) {
      const input = await onNewRequest(scene);
      await moveRequest(scene.landlord, input.requestId, 'resolved');
      return input;
    },
  },
};
