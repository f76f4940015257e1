import { randomUUID } from 'node:crypto';

/** Turns autopay on, by default for the whole rent on the due day, agreeing to the server's quote. Returns that quote. */
export async function givenAutopay(_world, tenant, { leaseId, methodId, day, shareCents }) {
  const choice = { leaseId, methodId, day, shareCents };
  const quote = await tenant.call('autopay.quote', choice);
  await tenant.call('autopay.turnOn', { ...choice, authorizationId: randomUUID(), digest: quote.digest });
  return quote;
}
