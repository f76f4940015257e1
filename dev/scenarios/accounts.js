import { randomInt } from 'node:crypto';

/** Logins outlive a test's world and a number belongs to one login, so each test needs numbers of its own. */
export const newPhoneNumber = () => `+1415${randomInt(2_000_000, 10_000_000)}`;

/** What was sent to an email address or an E.164 number, newest first. */
export const messagesTo = ({ services }, address) =>
  services[address.includes('@') ? 'mail' : 'sms'].latest(20, [address]);

const newestMatch = async (world, address, pattern) =>
  (await messagesTo(world, address)).map(({ text }) => text.match(pattern)).find(Boolean);

export const latestCode = async (world, address) => (await newestMatch(world, address, /^\d{6}\b/m))?.[0];

export async function latestResetLink(world, email) {
  const [path, uid, secret] = await newestMatch(world, email, /\/reset-password\/(\w+)\/(\w+)/);
  return { path, uid, secret };
}

/** What the server will read from the ID token that a custom token is exchanged for. */
export function claimsOf(customToken) {
  const { uid, claims } = JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url'));
  return { uid, ...claims };
}

/** Verifies `phone`, in E.164 form, for a person, and returns it. */
export async function givenPhone(world, person, phone = newPhoneNumber()) {
  await person.call('account.sendAddressCode', { contact: phone });
  await person.call('account.confirmAddress', { code: await latestCode(world, phone) });
  return (person.phone = phone);
}

/** Turns two-factor on and returns the recovery codes. `person.call` goes on working. */
export async function givenTwoFactor(world, person, channel = 'email') {
  await person.call('account.sendTwoFactorCode', { channel });
  const code = await latestCode(world, channel === 'email' ? person.email : person.phone);
  const { token, recoveryCodes } = await person.call('account.turnOnTwoFactor', { code });
  Object.assign(person.token, claimsOf(token));
  return recoveryCodes;
}
