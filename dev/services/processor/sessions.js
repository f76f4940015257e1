import { randomBytes } from 'node:crypto';

export const newId = (prefix) => `${prefix}_${randomBytes(12).toString('hex')}`;

/** A client secret lets the sheet act once for one customer or one payout account. */
export function createSessions(sessions) {
  return {
    open(ownerId) {
      const clientSecret = newId('secret');
      sessions[clientSecret] = ownerId;
      return { clientSecret };
    },
    /** The secret outlives a mistyped field, which makes `act` throw. */
    spend(clientSecret, act) {
      if (!Object.hasOwn(sessions, clientSecret))
        throw new Error('This sheet has expired. Close it and try again.');
      const result = act(sessions[clientSecret]);
      delete sessions[clientSecret];
      return result;
    },
  };
}
