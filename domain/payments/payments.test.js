import { expect, test } from 'vitest';
import { dueCents } from './amounts.js';
import { recentDecline, suggestedMethod } from './methods.js';
import { stepsToward } from './status.js';

const refund = (amountCents) => [{ id: 'refund', amountCents }];

test.each([
  ['pending', 'needs_action', [], ['awaitCheck']],
  ['pending', 'succeeded', [], ['settle']],
  ['processing', 'needs_action', [], []],
  ['processing', 'succeeded', refund(500), ['settle', 'refund']],
  ['processing', 'returned', refund(500), ['fail']],
  ['succeeded', 'processing', [], []],
  ['succeeded', 'returned', refund(500), ['refund', 'return']],
  ['succeeded', 'returned', refund(154380), ['refund']],
  ['failed', 'succeeded', [], []],
  ['refunded', 'returned', [], []],
])('a %s payment whose charge is %s only moves forward', (status, chargeStatus, refunds, types) => {
  const payment = { status, amountCents: 150000, refundedCents: 0, refundIds: [], nextAction: null };
  expect(stepsToward(payment, { status: chargeStatus, refunds }).map(({ type }) => type)).toEqual(types);
});

test('paying one charge takes remainders of rent along, and a remainder alone is not due', () => {
  const rent = (id, paidCents) => ({ id, kind: 'rent', amountCents: 150000, paidCents, inFlightCents: 0 });
  const lease = {
    openInvoices: [rent('jan', 149950), rent('feb', 100000), rent('mar', 0)],
    payableCents: 200050,
  };
  expect([dueCents(lease, 'feb'), dueCents(lease, 'gone'), dueCents(lease, null)]).toEqual([
    50050, 200050, 200050,
  ]);
  expect(dueCents({ openInvoices: [rent('jan', 149950)], payableCents: 50 }, null)).toBeNull();
});

test('a method that was just declined is marked, and suggested only where there is no other', () => {
  const declined = { id: 'visa', status: 'ready', declinedOn: '2027-02-03' };
  const other = { id: 'bank', status: 'ready' };
  expect(recentDecline(declined, '2027-02-03')).toBe('Declined Feb 3');
  expect(suggestedMethod([declined, other], ['visa'], '2027-02-17')).toBe(other);
  expect(suggestedMethod([declined], ['visa'], '2027-02-17')).toBe(declined);
  expect(suggestedMethod([declined, other], ['visa'], '2027-02-18')).toBe(declined);
});
