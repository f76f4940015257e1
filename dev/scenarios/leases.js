import { randomUUID } from 'node:crypto';
import { dateAt } from '@doorsill/domain/calendar/format.js';
import { settlementOf } from '@doorsill/domain/leases/deposit.js';
import { givenProperty } from './properties.js';

/**
 * A lease, with whatever it needs that was not given. With `accepted: false` its invite stays pending; it
 * goes to `contact` where that is given, and then no tenant is signed up. With `contact: null` it has neither.
 */
export async function givenLease(
  world,
  { landlord, tenant, property, unitId, name, timeZone, contact, accepted = contact !== null, ...terms } = {},
) {
  property ??= await givenProperty(world, { landlord, name, timeZone });
  landlord = property.landlord;
  unitId ??= property.unitIds[0];
  if (accepted || contact === undefined)
    tenant ??= await world.signUp({ role: 'tenant', displayName: 'Maya Okafor' });

  const { propertyId } = property;
  const today = async () =>
    dateAt(await world.services.clock.now(), (await world.read(`properties/${propertyId}`)).timeZone);

  const { leaseId, inviteCode } = await landlord.call('leases.create', {
    tenantName: 'Maya Okafor',
    ...terms,
    id: randomUUID(),
    unitId,
    contact: contact === undefined ? tenant.email : contact,
    rentCents: terms.rentCents ?? 150000,
    dueDay: terms.dueDay ?? 1,
    startDate: terms.startDate ?? (await today()),
  });
  if (accepted) await tenant.call('invites.accept', { code: inviteCode });
  return { landlord, tenant, propertyId, unitId, leaseId, inviteCode };
}

/** Settles a deposit at the figures that the form would show. */
export async function settleDeposit(world, landlord, { leaseId, deductions = [], ...input }) {
  const { returnedCents } = settlementOf(await world.read(`leases/${leaseId}`), deductions);
  await landlord.call('leases.settleDeposit', {
    id: randomUUID(),
    leaseId,
    deductions,
    returnedCents,
    ...input,
  });
}
