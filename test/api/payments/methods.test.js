import { DAY } from '@doorsill/domain/durations.js';
import { expect, test } from 'vitest';
import { givenMethod } from '../../../dev/scenarios/payments.js';
import { TEST_CARDS } from '../../../dev/services/processor/testNumbers.js';
import { renting } from './renting.js';

test('the first method is the default, and removing the default passes that on', async () => {
  const { world, processor, tenant, methodId } = await renting();
  const defaultId = async () => (await world.read(`users/${tenant.uid}`)).defaultMethodId;
  const debitId = await givenMethod(world, tenant, 'debitCard');
  const debit = await world.read(`paymentMethods/${debitId}`);
  expect([debit.funding, await defaultId()]).toEqual(['debit', methodId]);

  await tenant.call('methods.setDefault', { methodId: debitId });
  expect(await defaultId()).toBe(debitId);
  await tenant.call('methods.remove', { methodId: debitId });
  expect([await defaultId(), await processor.getMethod(debit.processorMethodId)]).toEqual([methodId, null]);
});

test('a client can neither describe a method, nor claim another’s, nor send a number', async () => {
  const { world, tenant, landlord, methodId } = await renting();
  const { processorMethodId } = await world.read(`paymentMethods/${methodId}`);
  const save = (person, input) => person.call('methods.save', { processorMethodId, ...input });

  expect(await save(tenant, { kind: 'bank', label: 'Cheap' })).toMatchObject({ id: methodId, kind: 'card' });
  await expect(save(landlord)).rejects.toMatchObject({ reason: 'not_found' });
  await expect(save(tenant, { processorMethodId: TEST_CARDS.card.number })).rejects.toMatchObject({
    reason: 'invalid',
  });
});

test('an unverified account cannot pay, and a card can until its last month ends', async () => {
  const rent = await renting('unverifiedBank');
  await expect(rent.preview()).rejects.toThrow('Verify this bank account');

  const methodId = await givenMethod(rent.world, rent.tenant, 'card', { expiry: '01/27' });
  rent.wait(16 * DAY);
  expect(await rent.preview({ methodId })).toMatchObject({ feeCents: 4380 });
  rent.wait(DAY);
  await expect(rent.preview({ methodId })).rejects.toThrow('This card has expired');
});

test('while payouts are paused both sides are told why nobody can pay', async () => {
  const { processor, landlord, preview, notices } = await renting();
  expect(await landlord.call('payouts.refresh')).toEqual({ status: 'ready' });

  await processor.setPayoutStatus(landlord.uid, 'restricted');
  await expect(preview()).rejects.toThrow('payouts are paused');
  expect(await notices('payoutsRestricted')).toMatchObject([{ userId: landlord.uid, urgent: true }]);
});
