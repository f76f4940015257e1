import { expect, test } from 'vitest';
import { DAY, HOUR } from '../durations.js';
import { nextDecentMoment, reminderDue } from './timing.js';

const NEW_YORK = 'America/New_York';
const iso = (moment) => new Date(moment).toISOString().slice(0, 16);

test.each([
  ['2027-10-01T12:59Z', '2027-10-01T13:00'],
  ['2027-12-01T13:00Z', '2027-12-01T14:00'],
  ['2027-12-02T01:59Z', '2027-12-02T01:59'],
  ['2027-12-02T02:00Z', '2027-12-02T14:00'],
  ['2027-03-14T03:00Z', '2027-03-14T13:00'],
  ['2027-11-07T03:00Z', '2027-11-07T14:00'],
])('from %s, the next decent moment in New York is %s', (now, expected) => {
  expect(iso(nextDecentMoment(Date.parse(now), NEW_YORK))).toBe(expected);
});

test.each([
  ['2027-03-15', NEW_YORK, ['2027-03-12T14:00', '2027-03-14T13:00', '2027-03-15T13:00']],
  ['2027-11-08', 'America/Los_Angeles', ['2027-11-05T16:00', '2027-11-07T17:00', '2027-11-08T17:00']],
  ['2027-01-01', 'Pacific/Guam', ['2026-12-28T23:00', '2026-12-30T23:00', '2026-12-31T23:00']],
])('asked every hour, rent due %s in %s gets each step once', (dueDate, timeZone, expected) => {
  const sent = [];
  let lastStep = null;
  for (let now = Date.parse(dueDate) - 10 * DAY; now < Date.parse(dueDate) + 10 * DAY; now += HOUR) {
    const { step } = reminderDue({ dueDate, timeZone, lastStep }, now);
    if (step) sent.push(iso(now));
    lastStep = step ?? lastStep;
  }
  expect(sent).toEqual(expected);
});
