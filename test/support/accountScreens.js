import { latestCode } from '../../dev/scenarios/accounts.js';
import { expect, shown } from './browser.js';

/** The steps that the account's screens are driven by. */
export function usingApp(world, page) {
  const app = {
    page,
    tap: (name) => page.getByRole('button', { name }).last().click(),
    type: (name, text) => page.getByRole('textbox', { name }).fill(text),
    sees: (text) => expect(shown(page, text).first()).toBeVisible(),
    async codeSentTo(address) {
      await app.sees('code sent to');
      return latestCode(world, address);
    },
    enterCode: async (address) => app.type('6-digit code', await app.codeSentTo(address)),
    async enterWrongCode(address) {
      const code = await app.codeSentTo(address);
      await app.type('6-digit code', code === '000000' ? '111111' : '000000');
    },
    async signOut() {
      await page.goto('/profile');
      await app.tap('Sign out');
      await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
      await app.sees('Welcome back');
    },
  };
  return app;
}
