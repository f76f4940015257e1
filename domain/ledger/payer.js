import { nameOf, otherSideOf } from '../messages/people.js';

/** Who paid. Money from a tenant without an account, and a deposit's settlement, stand for the whole household. */
export const payerName = (lease, payerId) =>
  payerId ? nameOf(lease, payerId) : otherSideOf(lease, lease.landlordId);
