import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyDate, anyDayOfMonth, holds } from '../../test/support/properties.js';
import { dayOf, daysBetween, nextDayOfMonth, plusDays, plusMonths } from './dates.js';
import { dateAt, formatDate } from './format.js';
import { hourAt, momentAt } from './moments.js';

// Havana and Santiago skip midnight when their clocks change.
const ZONES = [
  'America/New_York',
  'America/Los_Angeles',
  'America/Havana',
  'America/Santiago',
  'Pacific/Honolulu',
  'Pacific/Guam',
  'Asia/Kolkata',
];

test('09:00 in New York follows daylight saving', () => {
  expect(momentAt('2027-10-01', 9, 'America/New_York')).toBe(Date.parse('2027-10-01T13:00Z'));
  expect(momentAt('2027-12-01', 9, 'America/New_York')).toBe(Date.parse('2027-12-01T14:00Z'));
});

test('a due date belongs to the property, not to the phone or the server', () => {
  expect(dateAt(Date.parse('2027-03-02T07:30Z'), 'America/Los_Angeles')).toBe('2027-03-01');
  expect(formatDate('2027-03-01')).toBe('Mar 1');
  expect(formatDate('2027-03', 'monthAndYear')).toBe('March 2027');
});

test('dates cross months, years and leap days', () => {
  expect(plusDays('2027-03-01', -10)).toBe('2027-02-19');
  expect(plusDays('2028-03-01', -10)).toBe('2028-02-20');
  expect(plusMonths('2027-12', 1)).toBe('2028-01');
  expect(daysBetween('2027-03-13', '2027-03-15')).toBe(2);
});

test('a day starts and has its morning on that date in every zone', () => {
  holds(fc.tuple(anyDate, fc.constantFrom(...ZONES)), ([date, zone]) => {
    expect(dateAt(momentAt(date, 0, zone), zone)).toBe(date);
    expect(dateAt(momentAt(date, 0, zone) - 1, zone)).toBe(plusDays(date, -1));
    expect(hourAt(momentAt(date, 9, zone), zone)).toBe(9);
  });
  expect(dateAt(momentAt('2027-03-14', 0, 'America/Havana'), 'America/Havana')).toBe('2027-03-14');
});

test('the next such day of the month is today or under a month away', () => {
  holds(fc.tuple(anyDate, anyDayOfMonth), ([date, day]) => {
    const next = nextDayOfMonth(date, day);
    expect(dayOf(next)).toBe(day);
    expect(daysBetween(date, next)).toSatisfy((days) => days >= 0 && days <= 30);
  });
});
