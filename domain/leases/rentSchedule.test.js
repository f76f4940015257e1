import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { anyDate, holds } from '../../test/support/properties.js';
import { plusDays } from '../calendar/dates.js';
import { LIMITS } from '../limits.js';
import { sumOf } from '../money/arithmetic.js';
import { prorate } from './prorate.js';
import { firstDueDate, firstRentInvoice, rentToIssue } from './rentSchedule.js';

const LEASE = { id: 'L', rentCents: 150000, dueDay: 1, startDate: '2027-01-01', endDate: null };

describe('the rent schedule', () => {
  test.each([
    ['2027-01-01', '2027-01-01', '2027-01-01'],
    ['2027-01-02', '2026-06-01', '2027-02-01'],
    ['2027-01-02', '2027-03-10', '2027-04-01'],
  ])('saved %s and starting %s, rent is first due %s', (today, startDate, due) => {
    expect(firstDueDate({ today, startDate, dueDay: 1 })).toBe(due);
  });

  test('a lease too short to hold a due day is due at its start', () => {
    const short = { ...LEASE, startDate: '2027-03-10', endDate: '2027-03-25' };
    expect(firstRentInvoice(short, '2027-03-01')).toMatchObject({
      dueDate: '2027-03-10',
      amountCents: 150000,
    });
  });

  test('an invoice is issued ten days ahead, and none falls due after the end', () => {
    const lease = { ...LEASE, nextDueDate: '2027-03-01', endDate: '2027-04-30' };
    const dueBy = (today) => rentToIssue(lease, today).map(({ dueDate }) => dueDate);
    expect(dueBy('2027-02-18')).toEqual([]);
    expect(dueBy('2027-02-19')).toEqual(['2027-03-01']);
    expect(dueBy('2027-09-01')).toEqual(['2027-03-01', '2027-04-01']);
  });

  test('with 155000 from July, the year totals 1830000', () => {
    const lease = {
      ...LEASE,
      nextDueDate: '2027-01-01',
      rentChanges: [{ from: '2027-07-01', rentCents: 155000 }],
    };
    expect(sumOf(rentToIssue(lease, '2027-12-01'), ({ amountCents }) => amountCents)).toBe(1830000);
  });
});

describe('proration', () => {
  test.each([
    [150000, '2027-03-10', '2027-03-31', 106452],
    [100000, '2027-08-20', '2027-09-14', 85376],
    [150000, '2027-01-29', '2027-02-27', 150000],
    [150000, '2028-02-29', '2028-02-29', 5172],
    [150000, '2027-03-10', '2027-03-09', 0],
  ])('%i from %s to %s is %i', (rentCents, from, to, cents) => {
    expect(prorate({ rentCents, from, to })).toBe(cents);
  });

  test('a day more never costs less, nor more than a month', () => {
    const rents = fc.integer({ min: LIMITS.minCents, max: LIMITS.maxChargeCents });
    holds(fc.tuple(rents, anyDate, fc.nat(40)), ([rentCents, from, days]) => {
      const [shorter, longer] = [days, days + 1].map((n) =>
        prorate({ rentCents, from, to: plusDays(from, n) }),
      );
      expect(Number.isInteger(shorter) && shorter > 0 && shorter <= longer && longer <= rentCents).toBe(true);
    });
  });
});
