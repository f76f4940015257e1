import { readFile } from 'node:fs/promises';
import { givenLease } from '../../dev/scenarios/leases.js';
import { givenMethod, givenPaid } from '../../dev/scenarios/payments.js';
import { expect, shown, test } from '../support/browser.js';
import { button, field, tap } from '../support/controls.js';
import { downloadFrom } from '../support/documents.js';
import { exportStatement, pick } from '../support/landlord.js';
import { fillDate, manage, skipTo } from '../support/leaseScreens.js';
import { pdfPages } from '../support/pdfText.js';

test('a back-dated check, a charge, a refund whose reply is lost, and a reversal', async ({
  world,
  openApp,
}) => {
  await skipTo(world, '2027-01-01');
  const { landlord, tenant, leaseId } = await givenLease(world);
  await skipTo(world, '2027-02-10');
  const [rosa, maya] = await Promise.all([openApp(landlord), openApp(tenant)]);
  const expectBalance = (amount) => expect(maya.getByTestId('balance')).toHaveText(amount);

  await rosa.goto(`/leases/${leaseId}`);
  await manage(rosa, 'Record a payment');
  await field(rosa, 'Amount').fill('1,500');
  await fillDate(rosa, 'Received on', '2027-01-03');
  await field(rosa, 'Note').fill('No. 1042');
  await tap(rosa, 'Record payment');
  await expectBalance('$1,500.00');

  await tap(maya, /Jan 3.*Check/);
  await expect(shown(maya, 'January rent is paid')).toBeVisible();
  const [receipt] = await pdfPages((await downloadFrom(button(maya, 'Download PDF'))).bytes);
  expect(receipt).toContain('No. 1042');
  await tap(maya, 'Done');

  await manage(rosa, 'Add a charge or credit');
  await field(rosa, 'Amount').fill('60');
  await field(rosa, 'What it is for').fill('Water');
  await tap(rosa, 'Add charge');
  await expectBalance('$1,560.00');

  const paymentId = await givenPaid(world, tenant, {
    leaseId,
    methodId: await givenMethod(world, tenant, 'bank'),
  });
  await tap(rosa, /^Payment.*Feb 10/);
  await tap(rosa, /^Refund this payment/);
  await field(rosa, 'Amount to refund').fill('60');
  await pick(rosa, /^No, it is forgiven/);
  await rosa.route('**/money', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await tap(rosa, 'Refund $60.00');
  await tap(rosa, 'Yes, refund it');
  await expect(shown(rosa, '$60.00 has been refunded')).toBeVisible();
  expect((await world.services.processor.getCharge(paymentId)).refunds).toMatchObject([
    { amountCents: 6000 },
  ]);
  await expectBalance('$0.00');

  await rosa.goto('/statement?period=2027-01');
  await expect(shown(rosa, 'Revised Feb 10, 2027.')).toBeVisible();
  await expect(rosa.getByTestId('statement-totals')).toContainText('Rent collected$1,500.00');
  const csv = await exportStatement(rosa, 'CSV');
  expect(csv.suggestedFilename()).toContain('revised');
  expect(await readFile(await csv.path(), 'utf8')).toContain('No. 1042,2027-02-10');

  await tap(rosa, /^Maya Okafor/);
  await tap(rosa, /^Reverse this payment/);
  await field(rosa, 'Reason').fill('The check bounced');
  await tap(rosa, 'Reverse payment');
  await tap(rosa, 'Yes, reverse it');
  await expectBalance('$1,500.00');
  await expect(button(maya, /Jan 3.*Reversed/)).toBeVisible();
});
