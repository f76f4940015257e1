import { HOUR } from '@doorsill/domain/durations.js';
import { expect, test, vi } from 'vitest';
import { givenPhone, givenTwoFactor, messagesTo } from '../../../dev/scenarios/accounts.js';
import { givenAutopay } from '../../../dev/scenarios/autopay.js';
import { givenLease } from '../../../dev/scenarios/leases.js';
import { failPayment, givenMethod, givenPaid, pay, settlePayment } from '../../../dev/scenarios/payments.js';
import { openWorld } from '../../support/openWorld.js';
import { MAYA, outcomeOf, wait } from './support.js';

const deleteAccountOf = (person) => person.call('account.delete', { confirmation: ' delete ' });

async function givenPayingTenant() {
  const world = openWorld();
  const lease = await givenLease(world);
  const way = { leaseId: lease.leaseId, methodId: await givenMethod(world, lease.tenant, 'bank') };
  await givenAutopay(world, lease.tenant, way);
  const sweepLater = () => (wait(world, HOUR), world.backend.sweep());
  return { world, ...lease, way, sweepLater, profile: () => world.read(`users/${lease.tenant.uid}`) };
}

async function everythingIn(world) {
  const collections = await world.db.listCollections();
  return JSON.stringify(await Promise.all(collections.map(({ id }) => world.list(id))));
}

test('a tenant’s contact details, methods, tokens and login go, and the landlord’s records stay', async () => {
  const { world, tenant, landlord, leaseId, way } = await givenPayingTenant();
  const phone = await givenPhone(world, tenant);
  await givenTwoFactor(world, tenant);
  await tenant.call('notices.registerDevice', { token: 'push-token-of-maya' });
  const paymentId = await givenPaid(world, tenant, way);
  const [ledger, [{ processorMethodId }]] = await Promise.all([
    world.list('ledger'),
    world.list('paymentMethods'),
  ]);

  expect(await outcomeOf(tenant.call('account.delete', { confirmation: 'yes' }))).toBe('invalid');
  expect(await deleteAccountOf(tenant)).toEqual({ deleted: true });

  const left = await everythingIn(world);
  expect([tenant.email, phone, 'push-token-of-maya'].filter((detail) => left.includes(detail))).toEqual([]);
  expect(await world.list('paymentMethods')).toEqual([]);
  expect(await world.services.processor.getMethod(processorMethodId)).toBeNull();
  await expect(world.auth.getUser(tenant.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  expect(await world.list('ledger')).toEqual(ledger);
  expect((await messagesTo(world, landlord.email))[0].text).toContain('Maya Okafor can no longer pay');

  expect(await outcomeOf(tenant.call('methods.list'))).toBe('signed_out');
  expect(await outcomeOf(tenant.call('account.create', MAYA))).toBe('signed_out');

  await failPayment(world, paymentId);
  await world.travelTo('2027-02-02T15:00:00Z', 24 * HOUR);
  expect(await world.list('notices', { userId: tenant.uid })).toEqual([]);
  expect(await world.read(`leases/${leaseId}`)).toMatchObject({ balanceCents: 150000, inFlightCents: 0 });
  expect(await world.list('payments')).toHaveLength(1);
});

test('autopay stops at once, and the rest waits for money in flight', async () => {
  const { world, tenant, way, sweepLater, profile } = await givenPayingTenant();
  const paymentId = await pay(world, tenant, way);

  expect(await deleteAccountOf(tenant)).toEqual({ deleted: false });
  await sweepLater();
  expect((await world.list('autopays'))[0].enabled).toBe(false);
  expect(await tenant.call('account.reviewDeletion')).toMatchObject({ inFlightCents: 150000, owedCents: 0 });

  await settlePayment(world, paymentId);
  await sweepLater();
  expect(await profile()).toBeNull();
  expect(await world.list('closures')).toEqual([]);
});

test('a deletion that is waiting can be called off', async () => {
  const { world, tenant, way, sweepLater, profile } = await givenPayingTenant();
  const paymentId = await pay(world, tenant, way);
  await deleteAccountOf(tenant);

  await tenant.call('account.cancelDeletion');
  await settlePayment(world, paymentId);
  await sweepLater();

  expect((await profile()).deletionRequestedAt).toBeNull();
});

test('a payment confirmed at the same moment either holds the deletion up or is refused', async () => {
  const { world, tenant, way } = await givenPayingTenant();
  const preview = await tenant.call('payments.preview', { ...way, amountCents: 150000 });

  const [{ deleted }] = await Promise.all([
    deleteAccountOf(tenant),
    outcomeOf(tenant.call('payments.confirm', { previewId: preview.id })),
  ]);

  expect(await world.list('payments')).toHaveLength(deleted ? 0 : 1);
});

test('the sweep finishes a deletion that the processor was down for', async () => {
  const { world, tenant, sweepLater } = await givenPayingTenant();
  const [{ processorMethodId }] = await world.list('paymentMethods');
  vi.spyOn(world.services.processor, 'removeCustomer').mockRejectedValueOnce(new Error('down'));

  expect(await deleteAccountOf(tenant)).toEqual({ deleted: true });
  expect(world.errors.splice(0)).toHaveLength(1);
  await sweepLater();

  expect(await world.services.processor.getMethod(processorMethodId)).toBeNull();
});

test('a landlord ends their leases first, and can then be paid no more', async () => {
  const { world, landlord, tenant, leaseId, way } = await givenPayingTenant();
  await tenant.call('autopay.turnOff', { leaseId });
  await expect(deleteAccountOf(landlord)).rejects.toThrow('End your 1 live lease first.');
  await landlord.call('leases.end', { leaseId, endDate: '2027-02-01' });
  await world.travelTo('2027-02-03T15:00:00Z', 19 * 24 * HOUR);

  expect(await deleteAccountOf(landlord)).toEqual({ deleted: true });

  expect(await everythingIn(world)).not.toContain(landlord.email);
  expect(await world.list('invoices', { leaseId })).toHaveLength(1);
  await expect(pay(world, tenant, way)).rejects.toThrow('closed their Doorsill account');
});
