import { expect, test } from 'vitest';
import { extendedBy, suggestedEnd } from './endDates.js';
import { firstFreeDay } from './tenancies.js';
import { timeLeft } from './timeLeft.js';

const lease = { status: 'active', dueDay: 1, startDate: '2027-01-01', endDate: '2027-12-31' };

test.each([
  ['2026-12-31', 'Starts in 1 day'],
  ['2027-01-01', '12 months left'],
  ['2027-11-01', '2 months left'],
  ['2027-11-02', '60 days left'],
  ['2027-12-31', 'Ends today'],
  ['2028-01-01', 'Ended'],
])('on %s a lease for 2027 reads "%s"', (today, words) => {
  expect(timeLeft(lease, today).words).toBe(words);
});

test.each([
  ['2027-06-30', 6, '2027-12-31'],
  ['2027-02-28', 12, '2028-02-29'],
  ['2027-08-14', 6, '2028-02-14'],
])('%s extended by %i months is %s', (endDate, months, extended) => {
  expect(extendedBy(endDate, months)).toBe(extended);
});

test.each([
  ['2026-11-10', '2027-01-31'],
  ['2027-06-01', '2027-06-30'],
  ['2027-06-30', '2027-06-30'],
  ['2027-12-10', '2027-12-30'],
])('on %s the suggested end is %s', (today, endDate) => {
  expect(suggestedEnd(lease, today)).toBe(endDate);
});

test('a unit is free from the day after its last lease, and never before today', () => {
  expect(firstFreeDay({ tenancies: [lease] }, '2027-06-01')).toBe('2028-01-01');
  expect(firstFreeDay({ tenancies: [lease] }, '2028-06-01')).toBe('2028-06-01');
});
