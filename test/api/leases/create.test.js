import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { givenLandlord, givenProperty } from '../../../dev/scenarios/properties.js';
import { openWorld } from '../../support/openWorld.js';
import { atField, invoicesOf, morningOf, saveLease } from './support.js';

test('saving a lease issues one invoice, opens its thread and sends one invite, however often it is sent', async () => {
  const world = openWorld();
  const property = await givenProperty(world, { name: 'Café & Söhne <A/B>' });
  const fields = { id: randomUUID(), contact: 'Maya@Example.com ' };

  await Promise.all([saveLease(property, fields), saveLease(property, fields)]);
  const { leaseId, inviteCode, delivery } = await saveLease(property, fields);

  expect(delivery).toBe('sent');
  await expect(saveLease(property, { ...fields, rentCents: 160000 })).rejects.toMatchObject({
    reason: 'already_saved',
  });
  expect(await invoicesOf(world, leaseId)).toEqual([['2027-02-01', 150000, 'open']]);
  expect(await world.list('leases')).toMatchObject([{ inviteStatus: 'pending', inviteCode, tenantId: null }]);
  expect(await world.list('threads')).toMatchObject([{ leaseId }]);
  const [mail, ...more] = await world.services.mail.sent();
  expect(more).toEqual([]);
  expect(mail.to).toBe('maya@example.com');
  expect(mail.text).toContain(`${world.backend.settings.appUrl}/invite/${inviteCode}`);
  expect(mail.text).toContain('Café & Söhne <A/B>');
  expect(mail.html).toContain('Café &amp; Söhne &lt;A/B&gt;');
});

test('a phone number gets the invite as a text', async () => {
  const world = openWorld();
  const { inviteCode } = await saveLease(await givenProperty(world), { contact: '(415) 555-0134' });

  expect(await world.services.sms.sent()).toMatchObject([
    { to: '+14155550134', text: expect.stringContaining(`/invite/${inviteCode}`) },
  ]);
});

test('the days before the first invoice are billed when asked for', async () => {
  const world = openWorld({ now: morningOf('2027-03-05') });
  const { landlord, unitIds } = await givenProperty(world, { units: ['1', '2'] });
  const save = async (unitId, startDate) =>
    (await saveLease({ landlord, unitId }, { startDate, billEarlierDays: true })).leaseId;

  const movingIn = await save(unitIds[0], '2027-03-10');
  const livingThere = await save(unitIds[1], '2026-06-01');

  const april = ['2027-04-01', 150000, 'open'];
  expect(await invoicesOf(world, movingIn)).toEqual([['2027-03-10', 106452, 'open'], april]);
  expect(await invoicesOf(world, livingThere)).toEqual([['2027-03-01', 150000, 'open'], april]);
});

test('today is the property’s today', async () => {
  const world = openWorld({ now: '2027-03-02T07:30:00Z' });
  const property = await givenProperty(world, { timeZone: 'America/Los_Angeles' });

  const { leaseId } = await saveLease(property);

  expect(await invoicesOf(world, leaseId)).toEqual([['2027-03-01', 150000, 'open']]);
});

test('of several leases saved at once for the same days, one is kept', async () => {
  const world = openWorld();
  const property = await givenProperty(world);

  const outcomes = await Promise.allSettled(Array.from({ length: 5 }, () => saveLease(property)));

  expect(outcomes.flatMap(({ reason }) => reason?.message ?? [])).toEqual(
    Array(4).fill('The unit has a lease with no end date. End that one first.'),
  );
  expect(await world.list('leases')).toHaveLength(1);
  expect(await world.services.mail.sent()).toHaveLength(1);
});

test('a unit’s next lease starts the day after the last one ends', async () => {
  const world = openWorld();
  const property = await givenProperty(world);
  await saveLease(property, { endDate: '2027-06-30' });

  await expect(saveLease(property, { startDate: '2027-06-30' })).rejects.toMatchObject(
    atField('startDate', 'The unit is leased until Jun 30, 2027. Start after that.'),
  );
  await saveLease(property, { startDate: '2027-07-01' });

  expect(await world.read(`properties/${property.propertyId}`)).toMatchObject({ activeLeaseCount: 2 });
});

test('a property is never both archived and leased', async () => {
  const world = openWorld();
  const archive = ({ landlord, propertyId }) => landlord.call('properties.archive', { propertyId });
  const [archived, contested] = [await givenProperty(world), await givenProperty(world)];

  await archive(archived);
  await expect(saveLease(archived)).rejects.toMatchObject({ reason: 'archived' });

  const outcomes = await Promise.allSettled([saveLease(contested), archive(contested)]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('bad terms are refused at their field, and nothing is saved', async () => {
  const world = openWorld();
  const property = await givenProperty(world);
  const cases = [
    ['rentCents', 99, 'Enter at least $1.00.'],
    ['rentCents', 25_000_001, 'Enter at most $250,000.00.'],
    ['dueDay', 29, 'Choose a day from 1 to 28.'],
    ['startDate', '2027-02-30', 'Choose a date.'],
    ['startDate', '0027-01-15', 'Check the year.'],
    ['startDate', '2072-01-15', 'Choose a start within the next two years.'],
    ['endDate', '2026-11-30', 'Choose an end on or after the start.'],
    ['endDate', '2027-01-14', 'That date has passed. Choose a later one, or none.'],
    ['contact', '555-0134', 'Enter an email address, or a phone number with its area code.'],
  ];

  for (const [field, value, message] of cases) {
    await expect(saveLease(property, { startDate: '2026-12-01', [field]: value })).rejects.toMatchObject(
      atField(field, message),
    );
  }
  await expect(saveLease({ ...property, landlord: await givenLandlord(world) })).rejects.toMatchObject({
    reason: 'not_found',
  });
  expect(await world.list('leases')).toEqual([]);
});
