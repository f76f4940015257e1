/** `send({ id, to, subject, text, html })` resolves once the provider has taken the email, and throws otherwise. */
export const MAIL_METHODS = ['send'];

/** `send({ id, to, text })` takes an E.164 number and behaves like mail's. */
export const SMS_METHODS = ['send'];

/** `send({ id, tokens, title, body, data })` resolves to `{ deadTokens }`. */
export const PUSH_METHODS = ['send'];
