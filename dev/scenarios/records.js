import { randomUUID } from 'node:crypto';

async function create(landlord, action, input) {
  const id = input.id ?? randomUUID();
  await landlord.call(`ledger.${action}`, { ...input, id });
  return id;
}

/** A check, unless `method` says otherwise. Gives the payment's id. */
export const recordPayment = (landlord, details) =>
  create(landlord, 'recordPayment', { method: 'check', ...details });

export const reversePayment = (landlord, details) =>
  landlord.call('ledger.reversePayment', { reason: 'Entered by mistake', ...details });

/** Gives the invoice's id. */
export const addCharge = (landlord, details) => create(landlord, 'addCharge', details);

export const addCredit = (landlord, details) => create(landlord, 'addCredit', details);

/** A second refund of one payment has to say what was refunded before, as `refundedCents`. */
export const refundByLandlord = (landlord, details) =>
  landlord.call('ledger.refund', { id: randomUUID(), refundedCents: 0, ...details });
