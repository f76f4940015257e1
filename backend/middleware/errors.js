import { Refusal } from '@doorsill/domain/refusal.js';
import { HttpsError } from 'firebase-functions/https';

const STATUS_BY_REASON = {
  invalid: 'invalid-argument',
  signed_out: 'unauthenticated',
  second_factor: 'permission-denied',
  forbidden: 'permission-denied',
  not_found: 'not-found',
  too_many: 'resource-exhausted',
  server: 'internal',
};

/** A refusal reaches the caller word for word. Any other error is logged and reveals nothing. */
export function toHttpsError(error, log) {
  if (!(error instanceof Refusal)) {
    log.error(error);
    return toHttpsError(new Refusal('server', 'Something went wrong on our side. Try again.'), log);
  }
  const { reason, message, details } = error;
  // The client SDK appends the HTTP status to an error's message, so the words travel in its details too.
  return new HttpsError(STATUS_BY_REASON[reason] ?? 'failed-precondition', message, {
    ...details,
    reason,
    message,
  });
}
