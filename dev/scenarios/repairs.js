import { randomUUID } from 'node:crypto';

/** A tenant's request, as submitted. `fields` holds its `leaseId`. Resolves to its id. */
export async function givenRequest(tenant, fields) {
  const { requestId } = await tenant.call('repairs.create', {
    id: randomUUID(),
    title: 'Kitchen tap leaks',
    category: 'plumbing',
    ...fields,
  });
  return requestId;
}

export const moveRequest = (landlord, requestId, status, text) =>
  landlord.call('repairs.move', { id: randomUUID(), requestId, status, text });

export const addRequestNote = (person, requestId, text) =>
  person.call('repairs.addNote', { id: randomUUID(), requestId, text });

export const reportStillAProblem = (tenant, requestId, text) =>
  tenant.call('repairs.stillAProblem', { id: randomUUID(), requestId, text });
