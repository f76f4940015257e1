import { givenAutopay } from '../../dev/scenarios/autopay.js';
import { givenMethod, givenPaid, pay } from '../../dev/scenarios/payments.js';
import { givenRoommate, inviteTenant, setPaymentRule } from '../../dev/scenarios/roommates.js';
import { expect, goOffline, shown, test } from '../support/browser.js';
import { button, field, tap } from '../support/controls.js';
import { amountField, givenRentDue } from '../support/paying.js';
import { capture } from './capture.js';

const REASON = 'A notice was served on January 28. Please call me before you pay.';

async function shoot(page, state, text) {
  await expect(shown(page, text).first()).toBeVisible();
  await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
  await capture(page, `roommates/${state}`);
}

async function givenShared(world, { displayName, ...terms } = {}) {
  const rental = await givenRentDue(world, ['bank'], terms);
  const { leaseId } = rental;
  const roommate = await givenRoommate(world, { ...rental, displayName });
  const methodId = await givenMethod(world, roommate, 'bank');
  await givenPaid(world, roommate, { leaseId, methodId, amountCents: 30000 });
  await pay(world, roommate, { leaseId, methodId, amountCents: 20000 });
  return rental;
}

test('a landlord’s roommates and payment controls', async ({ world, openApp }) => {
  const { landlord, leaseId } = await givenShared(world);
  const page = await openApp(landlord);
  await page.goto(`/leases/${leaseId}`);
  await tap(page, 'Remove Noor Haddad');
  await shoot(page, 'remove', 'Remove Noor Haddad?');
  await tap(page, 'Keep them');

  await tap(page, 'Invite a roommate');
  await tap(page, 'Send invite');
  await shoot(page, 'invite', 'Enter an email address');
  await field(page, 'Tenant email or phone').fill('iris@example.com');
  await tap(page, 'Send invite');
  await shoot(page, 'people', 'Invite sent');

  await page.goto(`/leases/${leaseId}/payment-controls`);
  await page.getByRole('radio', { name: 'Paused' }).click();
  await field(page, 'Reason').fill(REASON);
  await shoot(page, 'controls', 'is already on its way');
  await tap(page, 'Save');
  await expect(button(page, 'Change this')).toBeVisible();
  await goOffline(page);
  await shoot(page, 'paused-offline', 'Your reason');
});

test('a roommate’s share, and the rules as they see them', async ({ world, openApp }) => {
  const { landlord, tenant, leaseId, methodIds } = await givenShared(world);
  const page = await openApp(tenant);
  await page.goto(`/leases/${leaseId}`);
  await shoot(page, 'who-paid', '$300.00 paid toward February rent');

  await page.goto(`/autopay/${leaseId}`);
  await tap(page, /The whole rent/);
  await page.getByRole('radio', { name: 'My share' }).click();
  await shoot(page, 'share-sheet', 'My share each month');
  await tap(page, 'Use this amount');
  await shown(page, 'That leaves').scrollIntoViewIfNeeded();
  await shoot(page, 'share', 'That leaves $250.00');

  await givenAutopay(world, tenant, { leaseId, methodId: methodIds.bank, shareCents: 75000 });
  await setPaymentRule(landlord, leaseId, 'full_only', REASON);
  await page.goto(`/pay/${leaseId}`);
  await amountField(page).fill('50');
  await shoot(page, 'full-only', 'Pay at least $1,000.00');
  await setPaymentRule(landlord, leaseId, 'paused', REASON);
  await shoot(page, 'pay-paused', 'Rent is still due');
  await page.goto('/');
  await shoot(page, 'home-paused', 'Autopay is on hold');
  await tap(page, /Autopay is on hold/);
  await shoot(page, 'autopay-paused', /^On hold$/);
});

test('a long name, a large rent and an expired invite', async ({ world, openApp }) => {
  const displayName = 'Wilhelmina Featherstonehaugh-Cholmondeley de la Cruz y Santa María de los Ángele';
  const { landlord, leaseId } = await givenShared(world, { displayName, rentCents: 25_000_000 });
  await inviteTenant(landlord, { leaseId, contact: '(415) 555-0134' });
  await world.services.clock.runFrom('2027-02-18T14:41:00Z');
  const page = await openApp(landlord);
  await page.goto(`/leases/${leaseId}`);
  await expect(button(page, 'Dismiss')).toBeVisible();
  await button(page, 'Invite a roommate').scrollIntoViewIfNeeded();
  await shoot(page, 'extremes', 'Invite expired');
});
