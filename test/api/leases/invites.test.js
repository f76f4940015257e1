import { randomUUID } from 'node:crypto';
import { LOOK_UPS } from '@doorsill/backend/services/invites/lookUpInvite.js';
import { expect, test } from 'vitest';
import { givenLease } from '../../../dev/scenarios/leases.js';
import { givenLandlord, givenProperty } from '../../../dev/scenarios/properties.js';
import { openWorld } from '../../support/openWorld.js';
import { invoicesOf, noticesOf, saveLease, skipTo } from './support.js';

const NO_LONGER_VALID = 'This invite is no longer valid.';

const preview = (world, code) => world.callAs()('invites.preview', { code });
const accept = (person, code) => person.call('invites.accept', { code });
const pendingInvite = async (world, leaseId) =>
  (await world.list('invites', { leaseId, status: 'pending' }))[0];

const resend = (landlord, invite, id = randomUUID()) =>
  landlord.call('invites.resend', { id, replacesId: invite.id, contact: 'maya@example.org' });

test('an invite that was previewed three times can be accepted, once', async () => {
  const world = openWorld();
  const { landlord, tenant, leaseId, inviteCode } = await givenLease(world, { accepted: false });

  for (let look = 0; look < 3; look += 1) {
    const shown = await preview(world, inviteCode);
    expect(shown).toMatchObject({ propertyName: 'Alder Court', unitLabel: '2B', rentCents: 150000 });
    expect(JSON.stringify(shown)).not.toMatch(new RegExp(`@|${landlord.uid}|${leaseId}`));
  }
  const typed = ` ${inviteCode.toLowerCase().replace(/..../g, '$& ')}`;
  expect(await Promise.all([accept(tenant, typed), accept(tenant, typed)])).toEqual([
    { leaseId },
    { leaseId },
  ]);

  const lease = await world.read(`leases/${leaseId}`);
  expect(lease).toMatchObject({
    tenantId: tenant.uid,
    memberIds: [landlord.uid, tenant.uid],
    inviteStatus: 'accepted',
    inviteCode: null,
  });
  expect(JSON.stringify(lease)).not.toContain('@');
  expect(await noticesOf(world, landlord, 'invite_accepted')).toEqual([
    'Maya Okafor joined Alder Court · Unit 2B.',
  ]);
  await expect(preview(world, inviteCode)).rejects.toThrow(NO_LONGER_VALID);
});

test('of two people with one code, one joins and gains the tenant role; the lease’s landlord cannot', async () => {
  const world = openWorld();
  const { landlord, leaseId, inviteCode } = await givenLease(world, { accepted: false });
  await expect(accept(landlord, inviteCode)).rejects.toMatchObject({ reason: 'own_invite' });

  const people = [await givenLandlord(world), await givenLandlord(world)];
  const outcomes = await Promise.allSettled(people.map((person) => accept(person, inviteCode)));

  expect(outcomes.flatMap(({ reason }) => reason?.message ?? [])).toEqual([NO_LONGER_VALID]);
  const tenants = await world.list('users', { roles: ['landlord', 'tenant'] });
  expect((await world.read(`leases/${leaseId}`)).tenantIds).toEqual(tenants.map(({ id }) => id));
});

test('later invoices wait for acceptance, and the invite shows them first', async () => {
  const world = openWorld({ now: '2027-01-30T15:00:00Z' });
  const { landlord, tenant, leaseId } = await givenLease(world, { accepted: false });
  await skipTo(world, '2027-02-20');
  const { inviteCode } = await resend(landlord, await pendingInvite(world, leaseId));

  expect(await invoicesOf(world, leaseId)).toHaveLength(1);
  expect((await preview(world, inviteCode)).invoices).toEqual([
    { label: 'February rent', dueDate: '2027-02-01', amountCents: 150000 },
    { label: 'March rent', dueDate: '2027-03-01', amountCents: 150000 },
  ]);
  await accept(tenant, inviteCode);
  expect((await world.read(`leases/${leaseId}`)).balanceCents).toBe(300000);
});

test('an invite is good for 14 days, and then its landlord is told once', async () => {
  const world = openWorld({ now: '2027-01-15T15:00:00Z' });
  const { landlord, tenant, inviteCode } = await givenLease(world, { accepted: false });

  world.services.clock.stopAt('2027-01-29T14:59:59Z');
  await preview(world, inviteCode);
  world.services.clock.stopAt('2027-01-29T15:00:00Z');
  await expect(preview(world, inviteCode)).rejects.toThrow(NO_LONGER_VALID);
  await expect(accept(tenant, inviteCode)).rejects.toThrow(NO_LONGER_VALID);

  await Promise.all([world.backend.sweep(), world.backend.sweep()]);
  expect(await noticesOf(world, landlord, 'invite_expired')).toHaveLength(1);
});

test('sending again revokes the old code, and a revoked or unknown code gets the same answer', async () => {
  const world = openWorld();
  const { landlord, tenant, leaseId, inviteCode } = await givenLease(world, { accepted: false });
  const [first, id] = [await pendingInvite(world, leaseId), randomUUID()];

  const [second] = await Promise.all([resend(landlord, first, id), resend(landlord, first, id)]);
  await expect(resend(landlord, first)).rejects.toMatchObject({ reason: 'replaced' });
  expect((await world.services.mail.sent()).map(({ to }) => to)).toEqual([tenant.email, 'maya@example.org']);

  await landlord.call('invites.revoke', { inviteId: id });
  expect(await world.read(`leases/${leaseId}`)).toMatchObject({ inviteStatus: 'revoked', inviteCode: null });
  for (const code of [inviteCode, second.inviteCode, '0000-0000-0000']) {
    await expect(preview(world, code)).rejects.toThrow(NO_LONGER_VALID);
    await expect(accept(tenant, code)).rejects.toThrow(NO_LONGER_VALID);
  }

  const thirdId = randomUUID();
  await accept(tenant, (await resend(landlord, { id }, thirdId)).inviteCode);
  await expect(landlord.call('invites.revoke', { inviteId: thirdId })).rejects.toMatchObject({
    reason: 'accepted',
  });
});

test('when mail is down the lease is saved, the landlord learns so, and the code still works', async () => {
  const world = openWorld();
  await world.services.mail.setDown(true);

  const { inviteCode, delivery } = await saveLease(await givenProperty(world));

  expect(delivery).toBe('failed');
  expect(world.errors.splice(0)).toHaveLength(1);
  expect(await preview(world, inviteCode)).toMatchObject({ landlordName: 'Rosa Alvarez' });
});

test('wrong guesses use up a caller’s look-ups for a while', async () => {
  const world = openWorld();
  const { inviteCode } = await givenLease(world, { accepted: false });
  for (let guess = 0; guess < LOOK_UPS.max; guess += 1)
    await expect(preview(world, String(guess).padStart(12, '0'))).rejects.toThrow(NO_LONGER_VALID);

  await expect(preview(world, inviteCode)).rejects.toMatchObject({ reason: 'too_many' });
  world.services.clock.stopAt(world.services.clock.now() + LOOK_UPS.windowMs);
  expect(await preview(world, inviteCode)).toMatchObject({ rentCents: 150000 });
});

test('a landlord’s 601st invite of a day is refused, and its lease is not saved', async () => {
  const world = openWorld();
  const { landlord, unitIds } = await givenProperty(world, { units: ['1', '2', '3'] });
  const save = (index) => saveLease({ landlord, unitId: unitIds[index] });
  await save(0);
  const [{ id, usedAt }] = await world.list('rateLimits');
  await world.db.doc(`rateLimits/${id}`).update({ usedAt: Array(599).fill(usedAt[0]) });

  await save(1);
  await expect(save(2)).rejects.toThrow('You can send 600 invites a day. Try again tomorrow.');
  expect(await world.list('leases')).toHaveLength(2);
});
