import { parsePhoneNumberWithError } from 'libphonenumber-js/min';

/** The field of a user's record that holds each channel's address. */
export const ADDRESS_FIELDS = { email: 'email', sms: 'phone' };

/** A user's `{ channel, address }`: by default their email, or their phone where they have none. */
export const contactOf = (user, channel = user.email ? 'email' : 'sms') => ({
  channel,
  address: user[ADDRESS_FIELDS[channel]],
});

/** Enough of an address for its owner to know it: "m•••@example.com", "•••-•••-0134". */
export function maskAddress({ channel, address }) {
  if (channel === 'sms') return `•••-•••-${address.slice(-4)}`;
  return `${address[0]}•••${address.slice(address.lastIndexOf('@'))}`;
}

/** "(415) 555-0134", or with its country code outside North America. */
export function formatPhone(e164) {
  const phone = parsePhoneNumberWithError(e164);
  return phone.countryCallingCode === '1' ? phone.formatNational() : phone.formatInternational();
}
