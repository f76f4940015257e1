import { givenLease } from '../../../dev/scenarios/leases.js';
import { givenProperty } from '../../../dev/scenarios/properties.js';
import { givenRoommate, removeTenant } from '../../../dev/scenarios/roommates.js';
import { ACTORS, PEOPLE } from './actors.js';

async function signUpEveryone(world) {
  const signUp = async ([name, { twoFactorKey, ...profile }]) => {
    const person = await world.signUp(profile);
    if (twoFactorKey) {
      const state = { twoFactorEnabled: true, twoFactorChannel: 'email', twoFactorKey };
      await world.db.doc(`users/${person.uid}`).update(state);
      person.token.twoFactorKey = twoFactorKey;
    }
    return [name, person];
  };
  return Object.fromEntries(await Promise.all(Object.entries(PEOPLE).map(signUp)));
}

/** It is January 15, 2027. Unit 2B was let until December 31, and is now let at $1,500 due on the 1st. */
export async function setScene(world) {
  await world.services.clock.stopAt('2026-12-30T15:00:00Z');
  const people = await signUpEveryone(world);
  const property = await givenProperty(world, { landlord: people.landlord, units: ['2B', '3A'] });
  const former = await givenLease(world, { property, tenant: people.formerTenant, endDate: '2026-12-31' });

  await world.services.clock.stopAt('2027-01-15T15:00:00Z');
  await world.backend.sweep();
  const { leaseId, propertyId, unitId } = await givenLease(world, { property, tenant: people.tenant });
  const { landlord, removedTenant } = people;
  for (const roommate of [people.roommate, removedTenant])
    await givenRoommate(world, { landlord, leaseId, roommate });
  await removeTenant(landlord, leaseId, removedTenant);

  const ids = {
    leaseId,
    propertyId,
    unitId,
    vacantUnitId: property.unitIds[1],
    formerLeaseId: former.leaseId,
  };
  return { world, property, ...people, ...ids };
}

/** The person behind an actor, calling with the token that this actor holds. */
export function castAs(scene, actor) {
  const { as, ...claims } = ACTORS[actor];
  const token = as && { uid: scene[as]?.uid ?? as, ...claims };
  return { ...scene[as], token, call: scene.world.callAs(token) };
}
