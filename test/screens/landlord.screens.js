import { givenLease } from '../../dev/scenarios/leases.js';
import { failPayment, givenMethod, givenPaid, pay } from '../../dev/scenarios/payments.js';
import { givenThreeProperties } from '../../dev/scenarios/plan.js';
import { givenLandlord, givenProperty } from '../../dev/scenarios/properties.js';
import { givenRequest } from '../../dev/scenarios/repairs.js';
import { expect, goOffline, shown, test } from '../support/browser.js';
import { field, tap } from '../support/controls.js';
import { fillProperty, pick, subscribe } from '../support/landlord.js';
import { repeatPayments } from '../support/repeatPayments.js';
import { capture } from './capture.js';

const LONG_NAME = 'The Residences at Old Mill Pond and Carriage House Lane, North and East Building';

async function captureOnce(page, text, name) {
  await expect(shown(page, text).first()).toBeVisible();
  await capture(page, name);
}

const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** February 4: two tenants have paid, one payment is on its way, one was returned, and one tenant has not paid. */
async function givenFebruary(world) {
  const on = (date) => world.services.clock.stopAt(`2027-${date}T15:00:00Z`);
  await world.services.processor.setFaults({ settling: 'held' });
  await on('01-25');
  const alder = await givenProperty(world, { units: ['1A', '1B', '2A', '2B', '3A', '3B'] });
  const { landlord } = alder;
  const mill = await givenProperty(world, {
    landlord,
    name: 'Mill Storage',
    type: 'storage',
    units: ['7', '8'],
  });
  await givenProperty(world, { landlord, name: 'Birch House', type: 'house' });

  async function lease(displayName, property, unit, terms) {
    const tenant = await world.signUp({ role: 'tenant', displayName });
    const { leaseId } = await givenLease(world, {
      property,
      unitId: property.unitIds[unit],
      tenant,
      ...terms,
    });
    return [tenant, { leaseId, methodId: await givenMethod(world, tenant, 'bank') }];
  }
  const returned = await lease('Theo Brandt', alder, 0);
  const paid = [
    await lease('Maya Okafor', alder, 3),
    await lease('Noor Haddad', alder, 1, { rentCents: 359500 }),
  ];
  const sent = await lease('Sam Lee', alder, 2, { rentCents: 80000 });
  await lease('Ines Duarte', mill, 0, { rentCents: 8500, dueDay: 3 });

  await on('02-01');
  for (const payer of paid) await givenPaid(world, ...payer);
  const transfer = await givenPaid(world, ...returned);
  await repeatPayments(world, landlord, { months: ['2026-09', '2026-10', '2026-11', '2026-12', '2027-01'] });
  await pay(world, ...sent);
  await on('02-04');
  await failPayment(world, transfer);
  await givenRequest(paid[0][0], { leaseId: paid[0][1].leaseId });
  return landlord;
}

test('a landlord in the first days of a month', async ({ world, openApp }) => {
  const page = await openApp(await givenFebruary(world));
  await captureOnce(page, 'Statements', 'landlord/home');
  await page.getByRole('button', { name: /^February 2027/ }).scrollIntoViewIfNeeded();
  await capture(page, 'landlord/home-chart');
  await tap(page, /^Outstanding/);
  await captureOnce(page, 'Ines Duarte', 'landlord/outstanding');
  await pick(page, 'Late');
  await captureOnce(page, 'Send a reminder', 'landlord/late');
  await pick(page, 'Upcoming');
  await captureOnce(page, 'Nothing is billed ahead', 'landlord/upcoming-empty');
  await tap(page, 'Back');
  await tap(page, 'Statements');
  await captureOnce(page, 'Theo Brandt', 'landlord/statement');
  await tap(page, 'Back');

  await openTab(page, 'Properties');
  await captureOnce(page, '$2,300.00', 'properties/list');
  await tap(page, /^Alder Court/);
  await captureOnce(page, 'Theo Brandt', 'properties/record');
  await pick(page, 'Leases');
  await captureOnce(page, 'From Jan 25', 'properties/leases');

  await goOffline(page);
  await tap(page, 'Back');
  await openTab(page, 'Home');
  await captureOnce(page, '$5,095.00', 'landlord/home-offline');
  await tap(page, 'Statements');
  await pick(page, 'Year');
  await captureOnce(page, 'We couldn’t load', 'landlord/statement-error');
});

test('a new landlord', async ({ world, openApp }) => {
  const landlord = await givenLandlord(world);
  const page = await openApp(landlord);
  await captureOnce(page, '1 of 4 done', 'landlord/checklist');
  await openTab(page, 'Properties');
  await captureOnce(page, 'No properties yet', 'properties/list-empty');
  await tap(page, 'Add a property');
  await tap(page, 'Save property');
  await captureOnce(page, 'Enter the address.', 'properties/form-errors');
  await fillProperty(page, { name: 'Cedar Flats', units: '1-40' });
  await captureOnce(page, '40 units', 'properties/form');
  await tap(page, 'Save property');
  await tap(page, 'Add units');
  await field(page, 'Units').fill('Garage A-C');
  await expect(shown(page, 'Property saved')).not.toBeInViewport();
  await captureOnce(page, '3 units', 'properties/add-units');

  const { unitId } = await givenLease(world, { landlord, accepted: false, contact: 'maya@example.com' });
  await page.goto(`/unit/${unitId}/rename`);
  await captureOnce(page, 'Name or number', 'properties/rename-unit');
  await tap(page, 'Back');
  await captureOnce(page, 'Outstanding', 'landlord/checklist-invited');
  await page.goto('/statement');
  await captureOnce(page, 'No payments in', 'landlord/statement-empty');
});

test('the longest names and the largest rent', async ({ world, openApp }) => {
  await world.services.clock.stopAt('2027-01-25T15:00:00Z');
  const tenant = await world.signUp({ role: 'tenant', displayName: LONG_NAME });
  const { landlord, leaseId, propertyId } = await givenLease(world, {
    tenant,
    name: LONG_NAME,
    rentCents: 25_000_000,
  });
  await world.services.clock.stopAt('2027-03-25T15:00:00Z');
  await world.backend.sweep();
  await givenPaid(world, tenant, {
    leaseId,
    methodId: await givenMethod(world, tenant, 'bank'),
    amountCents: 25_000_000,
  });

  const page = await openApp(landlord);
  await captureOnce(page, 'isn’t due this month', 'landlord/home-long');
  await openTab(page, 'Properties');
  await captureOnce(page, '$250,000.00', 'properties/list-long');
  await page.goto(`/property/${propertyId}`);
  await captureOnce(page, 'days late', 'properties/record-long');
  await tap(page, 'Payments');
  await captureOnce(page, 'Fee $5.00', 'landlord/statement-long');
});

test('the upgrade', async ({ world, openApp }) => {
  const { store } = world.services;
  const page = await openApp((await givenThreeProperties(world)).landlord);
  await page.goto('/property-form');
  await fillProperty(page, { name: 'Cedar Flats', units: '1-4' });
  await tap(page, 'Save property');
  await captureOnce(page, 'Doorsill Plus', 'plan/upgrade');
  await tap(page, /^Subscribe/);
  await captureOnce(page, 'Test store', 'plan/store-sheet');
  await tap(page, 'Close');
  await captureOnce(page, 'Purchase cancelled.', 'plan/cancelled');
  await store.setNextOutcome('failed');
  await subscribe(page);
  await captureOnce(page, 'didn’t go through', 'plan/failed');
  await store.setNextOutcome('pending');
  await subscribe(page);
  await captureOnce(page, 'waiting for approval', 'plan/pending');

  await page.goto('/upgrade');
  const [{ storeId }] = (await store.overview()).purchases;
  await store.change(storeId, 'approve');
  await captureOnce(page, 'Your plan is active.', 'plan/active');
  await tap(page, 'Manage subscription');
  await tap(page, 'Cancel subscription');
  await captureOnce(page, 'Renewal is off', 'plan/ending');
  await store.change(storeId, 'lapse');
  await captureOnce(page, 'Your plan ended', 'plan/lapsed');
  await goOffline(page);
  await page.reload();
  await captureOnce(page, 'We couldn’t load the plan', 'plan/offline');
});
