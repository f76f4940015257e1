import { expect, test } from 'vitest';
import { givenMethod, pay } from '../../../dev/scenarios/payments.js';
import { remindersTo, rentDueInFebruary, setClock, sweepAt, titlesTo } from './support.js';

const FROM_ROSA = 'A reminder from Rosa Alvarez';

async function rentAt(moment, terms) {
  const rent = await rentDueInFebruary(terms);
  await sweepAt(rent.world, moment);
  return { ...rent, remind: () => rent.landlord.call('notices.remind', { leaseId: rent.leaseId }) };
}

test('a landlord reminds once a day, and sees what went out', async () => {
  const { world, tenant, landlord, leaseId, remind } = await rentAt('02-01T14:00');
  await expect(remind()).rejects.toMatchObject({ reason: 'not_late' });

  await sweepAt(world, '02-02T14:00');
  setClock(world, '02-03T15:00');
  const outcomes = await Promise.allSettled([remind(), remind(), remind()]);
  expect(outcomes.map(({ reason }) => reason?.reason).sort()).toEqual(['too_many', 'too_many', undefined]);

  setClock(world, '02-04T04:59');
  await expect(remind()).rejects.toMatchObject({ reason: 'too_many' });
  setClock(world, '02-04T14:00');
  await remind();

  expect(await titlesTo(world, tenant)).toEqual(['February rent is due today', FROM_ROSA, FROM_ROSA]);
  const sent = await landlord.call('notices.remindersSent', { leaseId });
  expect(sent.map(({ step }) => step)).toEqual(['by_hand', 'by_hand', 'late_alert', 'due_day']);
  expect(sent[0]).toMatchObject({ label: 'February rent', amountCents: 150000 });
});

test('it covers all that is overdue', async () => {
  const { world, tenant, leaseId, remind } = await rentAt('03-25T15:00');
  await remind();

  const [{ body, link }] = await remindersTo(world, tenant);
  expect(body).toBe(
    'Still to pay at Alder Court · Unit 2B: $3,000.00 for February rent and 1 later charge, due since Mon, Feb 1.',
  );
  expect(link).toEqual({ screen: 'Pay', params: { leaseId } });
});

test('one sent at night goes out in the morning, and is that day’s', async () => {
  const { world, tenant, remind } = await rentAt('02-04T03:30');
  expect(await remind()).toEqual({ sendAt: Date.parse('2027-02-04T14:00Z') });
  await sweepAt(world, '02-04T13:00');
  expect(await titlesTo(world, tenant)).toEqual([]);

  await sweepAt(world, '02-04T14:00', '02-04T15:00');
  expect(await titlesTo(world, tenant)).toEqual([FROM_ROSA]);
  await expect(remind()).rejects.toMatchObject({ reason: 'too_many' });
});

test('one that was held is dropped if the tenant pays overnight', async () => {
  const { world, tenant, leaseId, remind } = await rentAt('02-04T03:30');
  await remind();
  await pay(world, tenant, { leaseId, methodId: await givenMethod(world, tenant, 'bank') });
  await sweepAt(world, '02-04T14:00');
  expect(await titlesTo(world, tenant)).toEqual([]);
});

test('one that was held through an outage gives way to a newer one', async () => {
  const { world, tenant, remind } = await rentAt('02-04T03:30');
  await remind();
  setClock(world, '02-05T15:00');
  await remind();
  await sweepAt(world, '02-05T16:00');
  expect(await titlesTo(world, tenant)).toEqual([FROM_ROSA]);
});

test('a lease that nobody has joined has nobody to remind', async () => {
  const { remind } = await rentAt('02-03T15:00', { accepted: false });
  await expect(remind()).rejects.toMatchObject({ reason: 'no_tenant' });
});

test('a tenant who deleted their account is not reminded, and the landlord is not told that they were', async () => {
  const { world, tenant, landlord, leaseId, remind } = await rentAt('01-20T14:00');
  await tenant.call('account.delete', { confirmation: 'DELETE' });

  await sweepAt(world, '02-01T14:00', '02-02T14:00');

  await expect(remind()).rejects.toThrow('has deleted their account');
  expect(await landlord.call('notices.remindersSent', { leaseId })).toMatchObject([{ step: 'late_alert' }]);
  expect(await remindersTo(world, tenant)).toEqual([]);
});
