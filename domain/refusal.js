/**
 * A "no" whose message is written for the user.
 * `reason` is for code to branch on. `details.fields` maps a form field to its message.
 */
export class Refusal extends Error {
  constructor(reason, message, details = {}) {
    super(message);
    this.name = 'Refusal';
    this.reason = reason;
    this.details = details;
  }
}

/** Also the answer for another person's record, so that its existence stays private. */
export const notFound = (what) => new Refusal('not_found', `We can’t find that ${what}.`);

export const invalidField = (field, message) =>
  new Refusal('invalid', message, { fields: { [field]: message } });
