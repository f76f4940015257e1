import { expect, goOffline, shown, test } from '../support/browser.js';
import { capture } from './capture.js';

test('a tenant with no lease', async ({ world, openApp }) => {
  const page = await openApp(await world.signUp({ role: 'tenant', displayName: 'Maya Okafor' }));
  await expect(shown(page, 'No lease yet')).toBeVisible();
  await capture(page, 'home/no-lease');

  await goOffline(page);
  await page.reload();
  await expect(shown(page, 'You’re offline.')).toBeVisible();
  await capture(page, 'home/no-lease-offline');
});
