/** Fills in and sends the sign-in screen that is open. */
export async function enterPassword(page, { email, password }) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

export async function signIn(page, person) {
  await page.goto('/sign-in');
  await enterPassword(page, person);
  await page.getByRole('tab', { name: 'Home' }).waitFor();
}
