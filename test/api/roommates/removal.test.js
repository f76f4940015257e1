import { expect, test } from 'vitest';
import { failPayment, settlePayment } from '../../../dev/scenarios/payments.js';
import { givenRoommate, inviteTenant, removeTenant } from '../../../dev/scenarios/roommates.js';
import { noticesOf } from '../leases/support.js';
import { sharing } from './sharing.js';

test('removal ends a tenant’s autopay and their preview, tells everyone once, and leaves the balance', async () => {
  const { world, landlord, leaseId, maya, noor, lease, sweepAt, autopay } = await sharing();
  for (const person of [maya, noor]) await person.turnOn({ shareCents: 75000 });
  const preview = await maya.preview(5000);
  await Promise.all([1, 2].map(() => removeTenant(landlord, leaseId, maya)));

  expect(await lease()).toMatchObject({
    tenantId: noor.uid,
    tenantIds: [noor.uid],
    memberIds: [landlord.uid, noor.uid],
    names: { [maya.uid]: 'Maya Okafor' },
    balanceCents: 150000,
  });
  expect((await autopay()).enabled).toBe(false);
  await expect(maya.confirm(preview)).rejects.toMatchObject({ reason: 'not_found' });
  await sweepAt('2027-02-01');
  expect([await maya.autopaid(), await noor.autopaid()]).toEqual([[], [75000]]);
  expect(await noticesOf(world, maya, 'removedFromLease')).toHaveLength(1);
  expect(await noticesOf(world, maya, 'rentReminder')).toEqual([]);
  expect(await noticesOf(world, noor, 'roommateRemoved')).toHaveLength(1);
  await expect(removeTenant(landlord, leaseId, landlord)).rejects.toMatchObject({ reason: 'not_found' });
});

test('an autopay that was saved in the moment of the removal never charges', async () => {
  const { world, landlord, leaseId, maya, sweepAt, autopay } = await sharing();
  await maya.turnOn();
  const saved = await autopay();
  await removeTenant(landlord, leaseId, maya);
  await world.db.doc(`autopays/${saved.id}`).set(saved);

  await sweepAt('2027-02-01');
  expect([await maya.autopaid(), (await autopay()).enabled]).toEqual([[], false]);
});

test('their money in flight still lands, holds up deleting their account, and can be returned', async () => {
  const { world, landlord, leaseId, noor, lease, payment } = await sharing();
  const paymentId = await noor.pay(70000);
  await removeTenant(landlord, leaseId, noor);
  expect(await noor.call('account.reviewDeletion')).toMatchObject({ inFlightCents: 70000, owedCents: 0 });

  await settlePayment(world, paymentId);
  expect((await lease()).balanceCents).toBe(80000);
  expect(await payment(paymentId)).toMatchObject({ tenantId: noor.uid, status: 'succeeded' });
  expect(await noticesOf(world, landlord, 'rentReceived')).toEqual([expect.stringContaining('Noor Haddad')]);

  await failPayment(world, paymentId);
  expect((await lease()).balanceCents).toBe(150000);
});

test('the last tenant can be removed, and comes back only by an invite that is sent afterwards', async () => {
  const { world, landlord, leaseId, maya, noor, lease } = await sharing();
  const code = await inviteTenant(landlord, { leaseId, contact: 'third@example.com' });
  for (const person of [maya, noor]) await removeTenant(landlord, leaseId, person);
  expect(await lease()).toMatchObject({ tenantId: null, inviteStatus: 'pending', status: 'active' });

  const [own] = await world.list('invites', { acceptedBy: noor.uid });
  for (const known of [code, own.code])
    await expect(noor.call('invites.accept', { code: known })).rejects.toThrow(/invite/);
  await givenRoommate(world, { landlord, leaseId, roommate: noor });
  expect(await lease()).toMatchObject({ tenantId: noor.uid, inviteStatus: 'accepted', inviteCode: null });
});
