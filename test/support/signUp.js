import { randomBytes } from 'node:crypto';

/** Fills in the sign-up screen that is open, and resolves to the new login once the account exists. */
export async function fillSignUp(page, { role, displayName, email }) {
  email ??= `new-${randomBytes(5).toString('hex')}@example.com`;
  const password = randomBytes(12).toString('base64url');
  const create = page.getByRole('button', { name: 'Create account', exact: true });

  if (role) await page.getByRole('radio', { name: role }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill(displayName);
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await create.click();
  await create.waitFor({ state: 'detached' });
  return { displayName, email, password };
}

/** Makes an account through the screens, and ends on its home. */
export async function signUp(page, person) {
  await page.goto('/sign-up');
  const login = await fillSignUp(page, person);
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  return login;
}
