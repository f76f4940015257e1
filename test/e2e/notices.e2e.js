import { SERVICES_URL } from '../../dev/environment.js';
import { givenLease } from '../../dev/scenarios/leases.js';
import { failPayment, givenPaid, pay } from '../../dev/scenarios/payments.js';
import { expect, goOffline, goOnline, shown, test } from '../support/browser.js';
import { button } from '../support/controls.js';
import { bell, expectDevices, pushBanner, sweepFrom } from '../support/notices.js';
import { confirmButton, givenRentDue } from '../support/paying.js';

const REMINDER = 'February rent is due in 3 days';

const mailsTo = async (world, { email }, words) =>
  (await world.services.mail.sent()).filter(({ to, subject }) => to === email && subject.includes(words));

const BANK_FAILURES = [
  { state: 'still in flight', start: pay, before: 'open', title: 'Your payment didn’t go through' },
  {
    state: 'that had closed its invoice',
    start: givenPaid,
    before: 'paid',
    title: 'Your bank returned a payment',
  },
];

for (const { state, start, before, title } of BANK_FAILURES) {
  test(`acceptance 5: a bank payment ${state} fails, the invoice reopens and the tenant gets a push`, async ({
    world,
    openApp,
  }) => {
    const { tenant, leaseId, methodIds } = await givenRentDue(world, ['bank']);
    const paymentId = await start(world, tenant, { leaseId, methodId: methodIds.bank });
    const invoice = () => world.read(`invoices/${leaseId}_2027-02`);
    const page = await openApp(tenant);
    await expect(button(page, 'Pay ahead')).toBeVisible();
    expect((await invoice()).status).toBe(before);
    await expectDevices(world, tenant, 1);

    await failPayment(world, paymentId);

    await pushBanner(page, title).click();
    await expect(page).toHaveURL(`/receipts/${paymentId}`);
    await button(page, 'Back').click();
    await expect(button(page, 'Pay now')).toBeVisible();
    await expect(page.getByTestId('balance')).toHaveText('$1,500.00');
    expect(await invoice()).toMatchObject({ status: 'open', paidCents: 0 });
  });
}

test('an emailed reminder waits out sign-in and opens Pay in the tenant’s role, ready to confirm', async ({
  world,
  openApp,
}) => {
  const both = await world.signUp({ role: 'landlord', displayName: 'Sam Lee' });
  await givenRentDue(world, ['card'], { tenant: both, name: 'Café & Söhne <A/B>' });
  await world.backend.sweep();

  const panel = await openApp();
  await panel.goto(SERVICES_URL);
  const email = panel.getByTitle(REMINDER).contentFrame();
  await expect(email.getByText('for Café & Söhne <A/B> · Unit 2B')).toBeVisible();
  await panel.getByLabel('SMS is down').click();
  await expect.poll(() => world.services.sms.isDown()).toBe(true);
  await panel.getByLabel('Recipient').fill('sam lee');
  await button(panel, 'Filter').click();
  await expect(panel.getByTitle('Invite accepted')).toBeHidden();
  const opening = panel.context().waitForEvent('page');
  await email.getByRole('link', { name: 'See the fee and pay' }).click();

  const page = await opening;
  await page.getByRole('textbox', { name: 'Email' }).fill(both.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(both.password);
  await button(page, 'Sign in').click();
  await expect(button(page, 'Confirm and pay $1,543.80')).toBeEnabled();
  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Payments' })).toBeVisible();
  await expect(bell(page)).toHaveAccessibleName('Inbox');

  const [{ id }] = await mailsTo(world, both, REMINDER);
  await page.goto(`/notice/${id}`);
  await expect(confirmButton(page)).toBeEnabled();

  const [someoneElses] = await world.list('notices', { role: 'landlord' });
  await page.goto(`/notice/${someoneElses.id}`);
  await expect(shown(page, 'This notice isn’t in your inbox')).toBeVisible();
});

test('a tenant allows notifications, chooses channels, reads the inbox and signs out', async ({
  world,
  openApp,
}) => {
  const { tenant, leaseId, methodIds } = await givenRentDue(world, ['bank']);
  await world.backend.sweep();
  const paymentId = await givenPaid(world, tenant, { leaseId, methodId: methodIds.bank, amountCents: 50000 });
  const page = await openApp(tenant, { permissions: undefined });
  const readCount = async () => (await world.read(`inboxMarkers/${tenant.uid}`))?.readIds.length;
  const rows = (name) => page.getByRole('button', { name });

  await button(page, 'Not now').click();
  await expect(shown(page, 'Notifications are off.')).toBeVisible();

  await button(page, 'Inbox, 2 unread').click();
  await button(page, 'Notification settings').click();
  await page.getByRole('checkbox', { name: 'Reminders: Email', checked: true }).click();
  await expect.poll(() => world.read(`preferences/${tenant.uid}`)).not.toBeNull();
  await sweepFrom(world, '01-31T14:00');
  expect(await mailsTo(world, tenant, 'is due')).toMatchObject([{ subject: REMINDER }]);

  await button(page, 'Back').click();
  await expect(rows(/^Unread\./)).toHaveCount(3);
  await page.getByRole('radio', { name: 'Reminders' }).click();
  await expect(rows(/^Unread\./)).toHaveCount(2);

  await goOffline(page);
  await rows(/due tomorrow\. \$1,000\.00 is due/).click();
  await button(page, 'Back').click();
  await expect(rows(/^Unread\./)).toHaveCount(1);
  await goOnline(page);
  await expect.poll(readCount).toBe(1);

  await page.goto(`/receipts/${paymentId}`);
  await expect.poll(readCount).toBe(2);
  await button(page, 'Back').click();
  await button(page, 'Inbox, 1 unread').click();
  await page.getByRole('radio', { name: 'Unread' }).click();
  await button(page, 'Mark all read').click();
  await expect(shown(page, 'You’re all caught up')).toBeVisible();
  await button(page, 'Back').click();
  await expect(bell(page)).toHaveAccessibleName('Inbox');

  await page.context().grantPermissions(['notifications']);
  await expect(shown(page, 'Notifications are off.')).toBeHidden();
  await expectDevices(world, tenant, 1);

  await button(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expectDevices(world, tenant, 0);
});

test('a landlord follows the late alert, sends one reminder and sees what went out', async ({
  world,
  openApp,
}) => {
  await world.services.clock.runFrom('2027-01-29T14:00Z');
  const { landlord, tenant, leaseId } = await givenLease(world);
  await sweepFrom(world, '02-01T14:00');
  const page = await openApp(landlord);
  await expectDevices(world, landlord, 1);

  await sweepFrom(world, '02-02T14:00');
  await pushBanner(page, 'Alder Court · Unit 2B is late').click();
  await expect(page).toHaveURL(`/leases/${leaseId}`);
  await button(page, 'Back').click();

  await page.getByRole('button', { name: 'Send a reminder' }).click();
  await button(page, 'Send reminder').click();
  await expect(shown(page, 'You can send one reminder a day.')).toBeVisible();
  await expect(page.getByRole('dialog')).toContainText(/Your reminder.*Late alert to you.*Due-day reminder/);
  await button(page, 'Close').click();
  await expect(page.getByRole('button', { name: 'Reminded today' })).toBeVisible();
  expect(await mailsTo(world, tenant, 'A reminder from Rosa Alvarez')).toHaveLength(1);
});
