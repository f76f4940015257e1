import { expect, test } from 'vitest';
import { givenLease } from '../../../dev/scenarios/leases.js';
import { givenMethod, pay, settlePayment } from '../../../dev/scenarios/payments.js';
import { openWorld } from '../../support/openWorld.js';
import { atField, invoicesOf, morningOf, noticesOf, skipTo } from './support.js';

test('with a new rent from July, January to June stand and the year totals $18,300', async () => {
  const world = openWorld({ now: morningOf('2027-01-01') });
  const { landlord, tenant, leaseId } = await givenLease(world, { endDate: '2027-12-31' });
  await skipTo(world, '2027-06-01');

  const change = () => landlord.call('leases.changeRent', { leaseId, rentCents: 155000, from: '2027-07-01' });
  await Promise.all([change(), change()]);

  expect(await noticesOf(world, tenant, 'rent_changed')).toEqual([
    'From Jul 1, 2027, rent for Alder Court · Unit 2B is $1,550.00 a month instead of $1,500.00.',
  ]);
  await skipTo(world, '2027-12-31');
  const amounts = (await invoicesOf(world, leaseId)).map(([, amountCents]) => amountCents);
  expect(amounts).toEqual([...Array(6).fill(150000), ...Array(6).fill(155000)]);
  expect((await world.read(`leases/${leaseId}`)).balanceCents).toBe(1830000);
});

test('an increase needs 30 days’ notice and a reduction none, and neither changes an issued invoice', async () => {
  const world = openWorld({ now: morningOf('2027-01-31') });
  const { landlord, leaseId } = await givenLease(world);
  const change = (rentCents, from) => landlord.call('leases.changeRent', { leaseId, rentCents, from });

  await expect(change(155000, '2027-03-01')).rejects.toMatchObject(
    atField('from', 'An increase needs 30 days’ notice. Choose Apr 1, 2027 or later.'),
  );
  await expect(change(140000, '2027-02-01')).rejects.toMatchObject(
    atField('from', 'That month’s rent is already set. Choose Mar 1, 2027 or later.'),
  );
  await change(140000, '2027-03-01');

  await skipTo(world, '2027-02-19');
  expect(await invoicesOf(world, leaseId)).toEqual([
    ['2027-02-01', 150000, 'open'],
    ['2027-03-01', 140000, 'open'],
  ]);
});

test('an untouched invoice is voided once, with its reason, and is not issued again', async () => {
  const world = openWorld();
  const { landlord, tenant, leaseId } = await givenLease(world);
  const voidIt = (reason) =>
    landlord.call('leases.voidInvoice', { leaseId, invoiceId: `${leaseId}_2027-02`, reason });

  await expect(voidIt(' ')).rejects.toMatchObject(
    atField('reason', 'Say why, for your tenant and your records.'),
  );
  await Promise.all([voidIt('First month free'), voidIt('First month free')]);

  expect(await world.list('ledger', { type: 'void' })).toMatchObject([
    { amountCents: -150000, balanceAfterCents: 0, note: 'First month free' },
  ]);
  expect(await noticesOf(world, tenant, 'invoice_voided')).toEqual([
    expect.stringContaining('First month free'),
  ]);
  await skipTo(world, '2027-02-19');
  expect((await invoicesOf(world, leaseId)).map(([, , status]) => status)).toEqual(['void', 'open']);
});

test('an invoice with money on its way or paid, or another lease’s, cannot be voided', async () => {
  const world = openWorld();
  const { landlord, tenant, leaseId } = await givenLease(world);
  const other = await givenLease(world);
  const voidFebruaryOf = (id) =>
    landlord.call('leases.voidInvoice', { leaseId, invoiceId: `${id}_2027-02`, reason: 'Mistake' });
  const methodId = await givenMethod(world, tenant, 'bank');

  const paymentId = await pay(world, tenant, { leaseId, methodId, amountCents: 100 });
  await expect(voidFebruaryOf(leaseId)).rejects.toThrow('can’t be voided');
  await settlePayment(world, paymentId);
  await expect(voidFebruaryOf(leaseId)).rejects.toThrow('can’t be voided');
  await expect(voidFebruaryOf(other.leaseId)).rejects.toMatchObject({ reason: 'not_found' });
});
