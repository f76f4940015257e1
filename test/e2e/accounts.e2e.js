import { expect, shown, test } from '../support/browser.js';
import { signIn } from '../support/signIn.js';
import { fillSignUp } from '../support/signUp.js';

const tap = (page, name) => page.getByRole('button', { name }).last().click();

test('a first launch leads through the intro to an account', async ({ openApp }) => {
  const page = await openApp();
  await page.goto('/');
  await tap(page, 'Skip');
  await tap(page, 'Create an account');
  const login = await fillSignUp(page, { role: 'tenant', displayName: 'Maya Okafor' });
  await page.reload();
  await tap(page, 'Profile');
  await tap(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(shown(page, 'Welcome back')).toBeVisible();
  await signIn(page, login);
});
