import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PORTS, SERVICES_URL } from '../../dev/environment.js';
import { TEST_FOLDER } from '../../dev/launcher/testStack.js';
import { pay } from '../../dev/scenarios/payments.js';
import { TEST_BANKS, TEST_CARDS, TEST_ROUTING_NUMBER } from '../../dev/services/processor/testNumbers.js';
import { expect, shown, test } from '../support/browser.js';
import { button } from '../support/controls.js';
import {
  amountField,
  confirmButton,
  dropReply,
  dropRequest,
  givenRentDue,
  heading,
  intercept,
} from '../support/paying.js';

async function fillIn(page, values) {
  for (const [name, value] of Object.entries(values)) await page.getByRole('textbox', { name }).fill(value);
}

async function openPanel(openApp, section) {
  const panel = await openApp(null, { viewport: { width: 1100, height: 800 }, isMobile: false });
  await panel.goto(`${SERVICES_URL}/#${section}`);
  return panel;
}

test('acceptance 3: the fee and total show before confirm, and again whenever they change', async ({
  world,
  openApp,
}) => {
  const { tenant, leaseId, methodIds } = await givenRentDue(world, ['card', 'bank']);
  const page = await openApp(tenant);
  await button(page, 'Pay now').click();
  await expect(amountField(page)).toHaveValue('$1,500.00');
  await expect(page.getByTestId('pay-total')).toContainText('Card fee (2.9% + 30¢)$43.80Total$1,543.80');
  await expect(page.getByRole('radio', { name: 'Checking' })).toContainText('Fee $5.00');
  await expect(shown(page, 'would save you $38.80')).toBeVisible();

  await amountField(page).fill('3000.01');
  await expect(shown(page, 'Enter at most $3,000.00.')).toBeVisible();
  await expect(confirmButton(page)).toBeDisabled();
  await amountField(page).fill('1500');
  await expect(button(page, 'Confirm and pay $1,543.80')).toBeEnabled();

  const panel = await openPanel(openApp, 'processor');
  await panel.getByRole('button', { name: 'Higher' }).click();
  await expect(panel.getByRole('button', { name: 'Higher', pressed: true })).toBeVisible();
  await button(page, 'Confirm and pay $1,543.80').click();
  await expect(shown(page, 'yours is now $48.30.')).toBeVisible();
  await expect(button(page, 'Confirm and pay $1,548.30')).toBeEnabled();
  expect(await world.services.processor.listCharges()).toEqual([]);

  await pay(world, tenant, { leaseId, methodId: methodIds.bank, amountCents: 100000 });
  await expect(shown(page, '$500.00 is left to pay now')).toBeVisible();
  await page.getByRole('button', { name: 'Full balance' }).click();
  await expect(button(page, 'Confirm and pay $516.30')).toBeDisabled();
  await button(page, 'Continue with this balance').click();
  await expect(button(page, 'Confirm and pay $516.30')).toBeEnabled();
});

test('acceptance 4: the webhook makes a card payment succeed and its invoice paid', async ({
  world,
  openApp,
}) => {
  const { tenant, leaseId } = await givenRentDue(world, ['card']);
  await world.services.processor.setFaults({ settling: 'held' });
  const page = await openApp(tenant);
  await button(page, 'Pay now').click();

  // The first tap is still on its way when the second lands.
  let letThrough;
  const tapped = new Promise((resolve) => (letThrough = resolve));
  await intercept(page, 'payments.confirm', (route) => tapped.then(() => route.fallback()));
  await button(page, 'Confirm and pay $1,543.80').dblclick({ delay: 75 });
  letThrough();
  await expect(heading(page, 'Your payment is on its way')).toBeVisible();

  await button(await openPanel(openApp, 'payments'), 'Settle').click();
  await expect(heading(page, 'February rent is paid')).toBeVisible();
  expect(await world.services.processor.listCharges()).toMatchObject([{ totalCents: 154380 }]);
  const [{ confirmationNumber }] = await world.list('payments');

  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Download PDF').click()]);
  expect(download.suggestedFilename()).toBe(`Receipt ${confirmationNumber}.pdf`);

  await button(page, 'Done').click();
  await page.getByRole('tab', { name: 'Payments' }).click();
  await expect(page.getByRole('button', { name: 'fee $43.80' })).toContainText(
    new RegExp(`${confirmationNumber}.*Succeeded`),
  );
  await page.goto(`/invoices/${leaseId}_2027-02`);
  await expect(shown(page, 'Paid', { exact: true })).toBeVisible();
});

test('a confirm without an answer is checked and never sent again', async ({ world, openApp }) => {
  const { tenant } = await givenRentDue(world, ['bank']);
  const page = await openApp(tenant);
  await button(page, 'Pay now').click();
  const fates = [dropRequest, dropReply];
  let confirms = 0;
  await intercept(page, 'payments.confirm', (route) => fates[confirms++](route));

  await confirmButton(page).click();
  await expect(shown(page, 'Your $1,505.00 payment never went through.')).toBeVisible();
  expect(await world.list('payments')).toEqual([]);

  const restoreOutcomes = await intercept(page, 'payments.outcome', dropRequest);
  await confirmButton(page).click();
  await expect(heading(page, 'We’re checking your payment')).toBeVisible();
  await page.goto('about:blank');
  await restoreOutcomes();

  await page.goto('/');
  await button(page, 'See the receipt').click();
  await expect(heading(page, 'Your payment is on its way')).toBeVisible();
  expect(confirms).toBe(2);
  expect(await world.services.processor.listCharges()).toHaveLength(1);
});

async function deviceStorageOf(page) {
  const session = await page.evaluate(() => JSON.stringify(sessionStorage));
  return session + JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

test('card and bank numbers go to the processor and nowhere else', async ({ world, openApp }) => {
  const { tenant } = await givenRentDue(world, []);
  const page = await openApp(tenant);
  const sent = { processor: [], elsewhere: [], console: [] };
  page.context().on('request', (request) => {
    const isProcessor = request.url().includes(`:${PORTS.services}/rpc/processor/`);
    sent[isProcessor ? 'processor' : 'elsewhere'].push([
      request.url(),
      request.headers(),
      request.postData(),
    ]);
  });
  page.on('console', (message) => sent.console.push(message.text()));
  const [card, account] = [TEST_CARDS.checkedCard.number, TEST_BANKS.unverifiedBank.number];

  await button(page, 'Pay now').click();
  await amountField(page).fill('1000');
  await page.getByRole('button', { name: /^Card/ }).click();
  await fillIn(page, { 'Card number': card, Expiry: '1234', 'Security code': '123' });
  await button(page, 'Save card').click();
  await button(page, 'Confirm and pay $1,029.30').click();
  await button(page, 'Approve with your bank').click();
  await button(page, 'Approve payment').click();
  await expect(heading(page, 'You paid $1,000.00')).toBeVisible();

  await button(page, 'Done').click();
  await button(page, 'Pay now').click();
  await expect(button(page, 'Confirm and pay $514.80')).toBeEnabled();
  await button(page, 'Add a method').click();
  await fillIn(page, {
    'Name on the account': 'Maya Okafor',
    'Routing number': TEST_ROUTING_NUMBER,
    'Account number': account,
  });
  await button(page, 'Save bank account').click();
  await page.getByRole('button', { name: /3335.*Needs verifying/ }).click();
  await fillIn(page, { 'Deposit code': 'ds11aa' });
  await button(page, 'Verify account').click();
  await button(page, 'Confirm and pay $504.00').click();
  await expect(heading(page, 'Your payment is on its way')).toBeVisible();

  const collections = await world.db.listCollections();
  const places = {
    requests: [JSON.stringify(sent.elsewhere), 'methods.save'],
    database: [JSON.stringify(await Promise.all(collections.map(({ id }) => world.list(id)))), '•• 3155'],
    device: [await deviceStorageOf(page), '•• 3335'],
    logs: [sent.console.join() + (await readFile(join(TEST_FOLDER, 'emulators.log'), 'utf8')), 'money'],
  };
  for (const number of [card, account]) {
    expect(JSON.stringify(sent.processor)).toContain(number);
    for (const [place, [text, landmark]] of Object.entries(places)) {
      expect({ place, searched: text.includes(landmark), found: text.includes(number) }).toEqual({
        place,
        searched: true,
        found: false,
      });
    }
  }
});

test('a landlord sets up payouts in the processor’s sheet, and paying opens', async ({ world, openApp }) => {
  const { landlord, tenant, leaseId, methodIds } = await givenRentDue(world, ['bank']);
  await world.services.processor.setPayoutStatus(landlord.uid, 'not_started');
  const payRent = () => pay(world, tenant, { leaseId, methodId: methodIds.bank });
  await expect(payRent()).rejects.toThrow('hasn’t set up payouts');

  const page = await openApp(landlord);
  await page.goto('/payouts');
  await button(page, 'Set up payouts').click();
  await button(page, 'Approved').click();
  await button(page, 'Save payout account').click();
  await expect(heading(page, 'You’re ready to be paid')).toBeVisible();
  expect(await world.read(`payments/${await payRent()}`)).toMatchObject({ status: 'processing' });
});
