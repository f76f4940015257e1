import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { paperLease, paymentOf } from '../../test/support/paperLease.js';
import { anyDate, anyDayOfMonth, holds } from '../../test/support/properties.js';
import { dayIn, nextDayOfMonth, plusDays, plusMonths } from '../calendar/dates.js';
import { autopayPeriod } from '../index.js';
import { issueDateOf } from '../leases/rentSchedule.js';
import { STANDARD_FEES } from '../money/fees.js';
import { leftToPayByHand, nextCharges } from './charges.js';
import { paysOnTime } from './days.js';
import { withFee } from './pricing.js';
import { describeLateness, describeOnTimeDays } from './wording.js';

const DAYS = Array.from({ length: 28 }, (_, index) => index + 1);
const PAIRS = DAYS.flatMap((day) => DAYS.map((dueDay) => ({ day, dueDay })));
const MONTHS = Array.from({ length: 15 }, (_, index) => plusMonths('2027-01', index));

const forecast = ({ lease }, today, day, state) =>
  nextCharges(lease, { nextRunDate: nextDayOfMonth(today, day), triedPeriods: [], ...state }, today);
const lines = (charges) =>
  charges.map(({ runDate, label, amountCents }) => `${runDate} ${label} ${amountCents}`);

describe('all 784 pairs of autopay day and due day', () => {
  const runsOf = ({ day, dueDay }) =>
    MONTHS.map((month) => dayIn(month, day)).map((runDate) => {
      const period = autopayPeriod({ runDate, dueDay });
      return { runDate, period, dueDate: dayIn(period, dueDay) };
    });
  const pairsWith = (isWrong) => PAIRS.filter((pair) => runsOf(pair).some((...run) => isWrong(pair, ...run)));

  test('give each invoice exactly one run', () => {
    expect(PAIRS).toHaveLength(784);
    expect(pairsWith((_, { period }, index, runs) => period !== plusMonths(runs[0].period, index))).toEqual(
      [],
    );
  });

  test('run only once the invoice has been issued', () => {
    expect(pairsWith((_, { runDate, dueDate }) => runDate < issueDateOf(dueDate))).toEqual([]);
  });

  test('are called on time exactly when they are', () => {
    expect(pairsWith((pair, { runDate, dueDate }) => paysOnTime(pair) !== runDate <= dueDate)).toEqual([]);
  });

  test.each([
    ['2027-03-21', 1, '2027-03'],
    ['2027-03-22', 1, '2027-04'],
    ['2027-03-05', 15, '2027-03'],
    ['2027-01-04', 15, '2026-12'],
  ])('a run on %s with due day %i points at %s', (runDate, dueDay, period) => {
    expect(autopayPeriod({ runDate, dueDay })).toBe(period);
  });
});

describe('the next charges', () => {
  test('are three different months in order, whatever the days', () => {
    holds(fc.tuple(anyDate, fc.nat(90), anyDayOfMonth, anyDayOfMonth), ([savedOn, wait, dueDay, day]) => {
      const charges = forecast(
        paperLease({ savedOn, startDate: plusDays(savedOn, wait), dueDay }),
        savedOn,
        day,
      );
      const periods = charges.map(({ periodMonth }) => periodMonth);
      expect(periods).toEqual([0, 1, 2].map((months) => plusMonths(periods[0], months)));
      expect(charges.map(({ amountCents }) => amountCents)).toEqual([150000, 150000, 150000]);
    });
  });

  test('on a late day start with the first invoice, once the lease has begun', () => {
    expect(lines(forecast(paperLease({ savedOn: '2027-01-02' }), '2027-01-02', 5))).toEqual([
      '2027-01-05 February rent 150000',
      '2027-03-05 March rent 150000',
      '2027-04-05 April rent 150000',
    ]);
    const notBegun = paperLease({ savedOn: '2027-01-02', startDate: '2027-01-20' });
    expect(forecast(notBegun, '2027-01-02', 5)[0]).toMatchObject({ runDate: '2027-02-05', daysLate: 4 });
  });

  test('allow for money in flight, a rent change and the end of the lease', () => {
    const paper = paperLease({
      endDate: '2027-04-30',
      rentChanges: [{ from: '2027-04-01', rentCents: 155000 }],
    });
    paper.start('2027-01-29', paymentOf('a', 200000));
    expect(lines(forecast(paper, '2027-01-29', 1))).toEqual([
      '2027-03-01 March rent 100000',
      '2027-04-01 April rent 155000',
    ]);
  });

  test('take a remainder along once', () => {
    const paper = paperLease();
    paper.settle('2027-01-20', paymentOf('a', 149950));
    expect(forecast(paper, '2027-01-20', 1).map(({ amountCents }) => amountCents)).toEqual([
      150050, 150000, 150000,
    ]);
  });

  test.each([
    ['is overdue already', '2027-02-02', {}],
    ['was tried', '2027-02-01', { triedPeriods: ['2027-02'] }],
    ['is skipped', '2027-01-20', { skippedPeriod: '2027-02' }],
    ['was missed by more than three days', '2027-02-05', { nextRunDate: '2027-02-01' }],
  ])('leave to the tenant an invoice that %s', (_, today, state) => {
    const paper = paperLease();
    expect(leftToPayByHand(paper.lease, forecast(paper, today, 1, state))).toMatchObject([
      { label: 'February rent' },
    ]);
  });
});

test('the fee is the lower of the agreed and the present one', () => {
  const changed = { card: { basisPoints: 0, fixedCents: 1000, capCents: null } };
  expect(withFee({ amountCents: 150000 }, 'card', [STANDARD_FEES, changed]).feeCents).toBe(1000);
  expect(withFee({ amountCents: 10000 }, 'card', [STANDARD_FEES, changed]).feeCents).toBe(320);
});

test('the days are explained in words', () => {
  expect(describeOnTimeDays(1)).toBe('The 1st, and the 22nd to 28th, pay on time.');
  expect(describeOnTimeDays(7)).toBe('The 1st to 7th, and the 28th, pay on time.');
  expect(describeOnTimeDays(15)).toBe('The 5th to 15th pay on time.');
  expect(describeLateness({ day: 2, dueDay: 1 })).toBe('1 day late');
  expect(describeLateness({ day: 1, dueDay: 15 })).toBe('14 to 17 days late');
  expect(describeLateness({ day: 22, dueDay: 1 })).toBeNull();
});
