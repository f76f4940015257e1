import { givenAutopay } from '../../dev/scenarios/autopay.js';
import { changeFees } from '../../dev/scenarios/payments.js';
import { expect, goOffline, shown, test } from '../support/browser.js';
import { button } from '../support/controls.js';
import { dropReply, givenRentDue, intercept } from '../support/paying.js';

const autopaySwitch = (page) => page.getByRole('switch', { name: 'Pay rent automatically' });

test('acceptance 6: autopay on day 5 makes a payment marked autopay on the 5th', async ({
  world,
  openApp,
}) => {
  const { tenant } = await givenRentDue(world, ['bank', 'card']);
  const page = await openApp(tenant);

  await page.getByRole('button', { name: 'Autopay is off' }).click();
  await expect(page.getByRole('radio', { name: '1st, on time' })).toBeChecked();
  await page.getByRole('button', { name: 'Checking •• 6789 Fee $5.00 per payment' }).click();
  await page.getByRole('radio', { name: 'Visa •• 4242 Fee $43.80 per payment' }).click();
  await page.getByRole('radio', { name: '5th', exact: true }).click();
  await expect(shown(page, 'The 5th is 4 days late.')).toBeVisible();
  await expect(shown(page, 'Feb 5 · February rent')).toBeVisible();
  await expect(shown(page, '$1,543.80')).toHaveCount(3);

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Turn on autopay').click();
  await expect(shown(page, 'Autopay is on.')).toBeVisible();
  await expect(autopaySwitch(page)).toBeChecked();
  await page.goto('/');
  await expect(shown(page, '$1,543.80 on Feb 5, including a $43.80 fee')).toBeVisible();

  await world.travelTo('2027-02-05T13:00:00Z', Infinity);
  expect(await world.list('payments')).toEqual([]);
  await world.travelTo('2027-02-05T14:00:00Z');
  expect(await world.list('payments')).toMatchObject([
    { autopay: true, amountCents: 150000, feeCents: 4380 },
  ]);

  await expect(page.getByTestId('balance')).toHaveText('$0.00');
  await expect(shown(page, '$1,543.80 on Mar 5, including a $43.80 fee')).toBeVisible();
  await page.getByRole('tab', { name: 'Payments' }).click();
  await expect(page.getByRole('button', { name: /DS-.*Succeeded/ })).toContainText('Autopay');
});

test('a tenant skips a month, undoes it, reads the authorization and turns autopay off', async ({
  world,
  openApp,
}) => {
  const { tenant, leaseId, methodIds } = await givenRentDue(world, ['bank']);
  await givenAutopay(world, tenant, { leaseId, methodId: methodIds.bank });
  const page = await openApp(tenant);
  await page.goto(`/autopay/${leaseId}`);

  await button(page, 'Skip the next one').click();
  await button(page, 'Skip it').click();
  await expect(shown(page, 'Autopay won’t pay February rent.')).toBeVisible();
  await button(page, 'Undo the skip').click();
  await expect(shown(page, '$1,505.00')).toHaveCount(3);

  await page.getByRole('button', { name: 'Autopay authorization' }).click();
  await expect(page.getByRole('heading', { name: 'Autopay authorization' })).toBeVisible();
  await page.goBack();

  await autopaySwitch(page).click();
  await button(page, 'Turn off').click();
  await expect(autopaySwitch(page)).not.toBeChecked();
  await world.travelTo('2027-02-01T15:00:00Z', Infinity);
  expect(await world.list('payments')).toEqual([]);

  await goOffline(page);
  await expect(page.getByRole('button', { name: /^Turn on/ })).toBeDisabled();
});

test('on its own day autopay charges the total shown, once, despite a fee change and a lost reply', async ({
  world,
  openApp,
}) => {
  const { tenant, leaseId } = await givenRentDue(world, ['bank']);
  await world.services.clock.runFrom('2027-02-01T20:00:00Z');
  const page = await openApp(tenant);
  await page.goto(`/autopay/${leaseId}`);
  await expect(shown(page, 'Today · February rent')).toBeVisible();

  await changeFees(world, { bank: { basisPoints: 80, fixedCents: 0, capCents: 700 } });
  await button(page, 'Turn on and pay $1,505.00 today').click();
  await expect(shown(page, 'The amounts or dates just changed.')).toBeVisible();
  expect(await world.list('payments')).toEqual([]);

  await intercept(page, 'autopay.turnOn', dropReply);
  await button(page, 'Turn on and pay $1,507.00 today').click();
  await expect(autopaySwitch(page)).toBeChecked();
  await expect(shown(page, 'May 1 · May rent')).toBeVisible();
  await expect.poll(world.services.processor.listCharges).toMatchObject([{ totalCents: 150700 }]);
});
