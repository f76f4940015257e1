import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod/v3';

const EMAIL_MESSAGE = 'Enter an email address such as name@example.com.';
const PHONE_MESSAGE = 'Enter a phone number with its area code.';
const CONTACT_MESSAGE = 'Enter an email address, or a phone number with its area code.';

export const emailAddress = z
  .string({ message: EMAIL_MESSAGE })
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.string().email(EMAIL_MESSAGE));

function toE164(text) {
  const phone = parsePhoneNumberFromString(text, 'US');
  return phone?.isPossible() ? phone.number : null;
}

function toContact(text) {
  const [channel, address] = text.includes('@')
    ? ['email', emailAddress.safeParse(text).data]
    : ['sms', toE164(text)];
  return address ? { channel, address } : null;
}

const readAs = (read, message) =>
  z.string({ message }).max(300, message).transform(read).refine(Boolean, message);

/** Gives the number in E.164 form. */
export const phoneNumber = readAs(toE164, PHONE_MESSAGE);

/** An email address or a phone number. Gives `{ channel: 'email' | 'sms', address }`. */
export const contact = readAs(toContact, CONTACT_MESSAGE);
