import { deepEqual, equal, ok } from 'node:assert/strict';
import { daysOn, feeUnder, localTime, spanAt, sum } from '../books.js';

const repeatsIn = (values) => values.filter((value, index) => values.indexOf(value) !== index);
const monthPaidBy = ({ targetInvoiceId }) => targetInvoiceId.slice(-7);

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
    equal(sum(own, 'collectedCents'), status === 'succeeded' ? amountCents - refundedCents : 0);
  }
}

export function autopayTriesOnce({ payments }) {
  deepEqual(repeatsIn(payments.filter(({ autopay }) => autopay).map(monthPaidBy)), []);
}

export function autopayKeepsItsTerms({ book, payments, feeHistory }) {
  for (const payment of payments.filter(({ autopay }) => autopay)) {
    const { id, createdAt, amountCents } = payment;
    const mandate = spanAt(book.mandates, createdAt);
    ok(mandate?.methodId === payment.methodId, `${id} was not authorized`);
    ok(mandate.skippedMonth !== monthPaidBy(payment), `${id} was skipped`);

    const { date, hour } = localTime(createdAt, book.timeZone);
    const runDate = [0, -1, -2, -3]
      .map((days) => daysOn(date, days))
      .find((day) => Number(day.slice(8)) === mandate.day);
    ok(runDate && hour >= 9, `${id} is for day ${mandate.day} and was charged on ${date} at ${hour}:00`);
    equal(monthPaidBy(payment), book.autopayMonth(runDate));

    const rates = [mandate.rate, spanAt(feeHistory, createdAt)[mandate.kind]];
    equal(payment.feeCents, Math.min(...rates.map((rate) => feeUnder(rate, amountCents))));
  }
}

export function autopayTookWhatWasOpen({ book, lease, autopays, payments, today, now }) {
  const month = book.autopayMonth(today);
  const attempt = payments.find((payment) => payment.autopay && monthPaidBy(payment) === month);
  const invoice = lease.openInvoices.find(({ periodMonth }) => periodMonth === month);
  const openCents = invoice ? invoice.amountCents - invoice.paidCents - invoice.inFlightCents : 0;

  if (attempt?.createdAt === now && attempt.status !== 'failed') {
    ok(lease.payableCents >= 0, `${attempt.id} took ${-lease.payableCents} cents too much`);
    equal(openCents, 0);
  } else if (!attempt && autopays[0].enabled && spanAt(book.mandates, now).skippedMonth !== month) {
    ok(openCents < 100, `autopay passed over ${openCents} cents of ${month}`);
  }
}

const STATUS_FOR = { succeeded: 'succeeded', failed: 'failed', returned: 'failed' };

export function agreesWithProcessor({ charges, payments }) {
  for (const { id, status, amountCents, refundedCents } of payments) {
    const charge = charges.find(({ paymentId }) => paymentId === id);
    const refunded = sum(charge.refunds, 'amountCents');
    const rightStatus = refunded === amountCents ? 'refunded' : STATUS_FOR[charge.status];
    deepEqual([id, status, refundedCents], [id, rightStatus, refunded]);
  }
}
