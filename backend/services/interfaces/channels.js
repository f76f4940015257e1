// Each `send` resolves once the provider has taken the message, and throws otherwise. A message whose reply
// was lost is sent again under the same `id`, which an adapter uses as the provider's idempotency key.

/** `send({ id, to, subject, text, html })`. */
export const MAIL_METHODS = ['send'];

/** `send({ id, to, text })` takes an E.164 number. */
export const SMS_METHODS = ['send'];

/** `send({ id, tokens, title, body, data })` resolves to `{ deadTokens }`: those that will never work again. */
export const PUSH_METHODS = ['send'];
