import { randomUUID } from 'node:crypto';
import { dateAt } from '@doorsill/domain/calendar/format.js';
import { givenProperty } from './properties.js';

/**
 * A lease, with whatever it needs that was not given. With `accepted: false` its invite stays pending; it
 * goes to `contact` where that is given, and then no tenant is signed up.
 */
export async function givenLease(
  world,
  { landlord, tenant, property, unitId, name, timeZone, contact, accepted = true, ...terms } = {},
) {
  property ??= await givenProperty(world, { landlord, name, timeZone });
  landlord = property.landlord;
  unitId ??= property.unitIds[0];
  if (accepted || !contact) tenant ??= await world.signUp({ role: 'tenant', displayName: 'Maya Okafor' });

  const { propertyId } = property;
  const today = async () =>
    dateAt(await world.services.clock.now(), (await world.read(`properties/${propertyId}`)).timeZone);

  const { leaseId, inviteCode } = await landlord.call('leases.create', {
    ...terms,
    id: randomUUID(),
    unitId,
    contact: contact ?? tenant.email,
    rentCents: terms.rentCents ?? 150000,
    dueDay: terms.dueDay ?? 1,
    startDate: terms.startDate ?? (await today()),
  });
  if (accepted) await tenant.call('invites.accept', { code: inviteCode });
  return { landlord, tenant, propertyId, unitId, leaseId, inviteCode };
}
