import { deepEqual, equal, ok } from 'node:assert/strict';
import { spanAt, sum } from '../books.js';

export const repeatsIn = (values) => values.filter((value, index) => values.indexOf(value) !== index);
const isOnline = ({ recorded }) => !recorded;

export function chargedOnce({ book, charges, payments }) {
  deepEqual(repeatsIn(charges.map(({ paymentId }) => paymentId)), []);
  for (const rivals of book.races) {
    const cleared = payments.filter(({ id, settledAt }) => rivals.includes(id) && settledAt);
    ok(cleared.length <= 1, `${rivals.join(' and ')} both went through on one balance`);
  }
}

export function chargedAsShown({ book, charges, payments }) {
  for (const { paymentId, totalCents } of charges) {
    const payment = payments.find(({ id }) => id === paymentId);
    equal(totalCents, payment?.amountCents + payment?.feeCents);
    if (payment.autopay) continue;
    const shown = book.confirmed.get(paymentId);
    deepEqual([shown?.totalCents, shown?.amountCents + shown?.rightFeeCents], [totalCents, totalCents]);
  }
}

export function landlordGetsTheRent({ book, charges, payments, entries }) {
  for (const { paymentId, payoutCents, payoutAccountId } of charges) {
    equal(payoutCents, payments.find(({ id }) => id === paymentId).amountCents);
    ok(payoutAccountId.endsWith(book.landlord.uid), `${paymentId} went to another landlord`);
  }
  for (const { id, status, amountCents, refundedCents } of payments) {
    const own = entries.filter(({ paymentId }) => paymentId === id);
    equal(
      sum(own, 'collectedCents') + sum(own, 'depositCents'),
      status === 'succeeded' ? amountCents - refundedCents : 0,
    );
  }
}

export function landlordIsObeyed({ book, payments }) {
  for (const { id, tenantId, createdAt, amountCents, autopay } of payments.filter(isOnline)) {
    const { removedAt } = book.payers.find(({ uid }) => uid === tenantId);
    const mode = spanAt(book.rules, createdAt)?.mode;
    ok(createdAt < removedAt, `${id} was started by a removed tenant`);
    ok(mode !== 'paused', `${id} was started during a pause`);
    if (mode && !autopay) ok(amountCents >= book.dueAt.get(createdAt), `${id} is not a full payment`);
  }
}

export function refundedAsAsked({ book, charges }) {
  const made = charges.flatMap(({ refunds }) => refunds).filter(({ id }) => !id.startsWith('dashboard'));
  const wishes = made.map(({ id }) => book.refunds.find(({ ids }) => ids.includes(id)));
  deepEqual(repeatsIn(wishes), []);
  equal(sum(made, 'amountCents'), sum(wishes, 'amountCents'));
  for (const { paymentId, refunds, payoutCents } of charges)
    ok(sum(refunds, 'amountCents') <= payoutCents, `${paymentId} was refunded more than it paid`);
}

const STATUS_FOR = { succeeded: 'succeeded', failed: 'failed', returned: 'failed' };

export function agreesWithProcessor({ charges, payments }) {
  for (const { id, status, amountCents, refundedCents } of payments.filter(isOnline)) {
    const charge = charges.find(({ paymentId }) => paymentId === id);
    const refunded = sum(charge.refunds, 'amountCents');
    const rightStatus = refunded === amountCents ? 'refunded' : STATUS_FOR[charge.status];
    deepEqual([id, status, refundedCents], [id, rightStatus, refunded]);
  }
}
