import { givenLease } from '../../dev/scenarios/leases.js';
import { expect, shown, test } from '../support/browser.js';
import { button, field, openTab, tap } from '../support/controls.js';
import { givenRentDue } from '../support/paying.js';

test('a half-filled form asks before Back or a reload, and a double tap submits it and no more', async ({
  world,
  openApp,
}) => {
  const page = await openApp((await givenLease(world)).tenant);
  await openTab(page, 'Repairs');
  await tap(page, 'Plumbing');
  await field(page, 'Title').fill('Kitchen tap leaks');

  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  const question = await asked;
  expect(question.type()).toBe('beforeunload');
  await question.dismiss();
  await page.evaluate(() => history.back());
  await tap(page, 'Keep editing');
  await expect(field(page, 'Title')).toHaveValue('Kitchen tap leaks');

  await button(page, 'Submit request').dblclick({ delay: 60 });
  await expect(page.getByRole('button', { name: /Kitchen tap leaks.*Submitted/ })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Repairs' })).toHaveAttribute('aria-selected', 'true');
});

test('the browser’s Back takes the processor’s sheet and our own along with their screen', async ({
  world,
  openApp,
}) => {
  const page = await openApp((await givenRentDue(world, ['card'])).tenant);
  const journeys = [
    ['Pay now', 'Add a method'],
    ['Autopay is off', 'Visa •• 4242'],
  ];
  for (const names of journeys) {
    for (const name of names) await page.getByRole('button', { name }).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await page.goBack();
    await expect(shown(page, 'Balance due')).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
});
