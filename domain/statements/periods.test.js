import { expect, test } from 'vitest';
import { firstDayOf, isPeriod, lastDayOf, periodName, plusPeriods } from './periods.js';

test.each([
  ['2028-02', '2028-02-01', '2028-02-29', 'February 2028', '2028-01'],
  ['2027-01', '2027-01-01', '2027-01-31', 'January 2027', '2026-12'],
  ['2027', '2027-01-01', '2027-12-31', '2027', '2026'],
])('%s runs from %s to %s', (period, ...facts) => {
  expect([firstDayOf(period), lastDayOf(period), periodName(period), plusPeriods(period, -1)]).toEqual(facts);
});

test('nothing else is a period', () => {
  expect(['2027-13', '2027-1', '27', '2027-01-01', undefined].filter(isPeriod)).toEqual([]);
});
