import { Refusal } from '@doorsill/domain/refusal.js';
import { HttpsError } from 'firebase-functions/https';

const STATUS_BY_REASON = {
  invalid: 'invalid-argument',
  signed_out: 'unauthenticated',
  second_factor: 'permission-denied',
  forbidden: 'permission-denied',
  not_found: 'not-found',
  too_many: 'resource-exhausted',
};

/** A refusal reaches the caller word for word. Any other error is logged and reveals nothing. */
export function toHttpsError(error, log) {
  if (error instanceof Refusal) {
    const status = STATUS_BY_REASON[error.reason] ?? 'failed-precondition';
    return new HttpsError(status, error.message, { ...error.details, reason: error.reason });
  }
  log.error(error);
  return new HttpsError('internal', 'Something went wrong on our side. Try again.', { reason: 'server' });
}
