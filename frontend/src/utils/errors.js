import { Refusal } from '@doorsill/domain/refusal.js';

export const noReply = () =>
  new Refusal('no_reply', 'We can’t reach Doorsill. Check your connection and try again.');

/** False where the action may have happened all the same, or may succeed if it is sent again. */
export const isDefinite = (error) =>
  error instanceof Refusal && !['no_reply', 'server'].includes(error.reason);

/** Only a refusal's message is written for users. */
export function messageFor(error) {
  if (error instanceof Refusal) return error.message;
  console.error(error);
  return 'Something went wrong. Try again.';
}
