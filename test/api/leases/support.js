import { randomUUID } from 'node:crypto';

/** Mid-morning in New York on that date. */
export const morningOf = (date) => `${date}T15:00:00Z`;

/** Jumps to that morning and sweeps once. */
export async function skipTo(world, date) {
  world.services.clock.stopAt(morningOf(date));
  await world.passTime();
}

export const saveLease = ({ landlord, unitIds, unitId = unitIds[0] }, fields) =>
  landlord.call('leases.create', {
    id: randomUUID(),
    unitId,
    rentCents: 150000,
    dueDay: 1,
    startDate: '2027-01-15',
    contact: 'maya@example.com',
    ...fields,
  });

/** `[dueDate, amountCents, status]` for each of a lease's invoices, oldest first. */
export async function invoicesOf(world, leaseId) {
  const invoices = await world.list('invoices', { leaseId });
  return invoices.map(({ dueDate, amountCents, status }) => [dueDate, amountCents, status]).sort();
}

export const noticesOf = async (world, person, kind) =>
  (await world.list('notices', { userId: person.uid, kind })).map(({ body }) => body);

export const atField = (field, message) => ({ reason: 'invalid', details: { fields: { [field]: message } } });
