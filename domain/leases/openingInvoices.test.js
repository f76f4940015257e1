import { expect, test } from 'vitest';
import { plusDays } from '../calendar/dates.js';
import { openingInvoices, unbilledDays } from './openingInvoices.js';
import { dueDateAfter, rentToIssue } from './rentSchedule.js';

const leaseWith = (terms) => ({ id: 'L', rentCents: 150000, dueDay: 1, endDate: null, ...terms });

test.each([
  [{ startDate: '2027-03-10' }, 'Rent for Mar 10–31', 106452],
  [{ startDate: '2027-08-20', dueDay: 15, rentCents: 100000 }, 'Rent for Aug 20–Sep 14', 85376],
  [{ startDate: '2027-01-29', dueDay: 28 }, 'Rent for Jan 29–Feb 27', 150000],
  [{ startDate: '2027-01-31' }, 'Rent for Jan 31', 4839],
  [{ startDate: '2027-01-10' }, 'Rent for Jan 10–31', 106452],
])('%j offers a part month, due at the start', (terms, label, amountCents) => {
  expect(unbilledDays(leaseWith(terms), '2027-01-15').invoice).toMatchObject({
    kind: 'part_month',
    dueDate: terms.startDate,
    label,
    amountCents,
  });
});

test('a tenancy that is already running offers the month under way', () => {
  expect(unbilledDays(leaseWith({ startDate: '2026-03-07', dueDay: 20 }), '2027-01-15')).toMatchObject({
    from: '2026-12-20',
    to: '2027-01-19',
    invoice: { id: 'L_2026-12', kind: 'rent', amountCents: 150000 },
  });
});

test.each([
  ['starts on its due day', { startDate: '2027-02-01' }],
  ['is running and falls due today', { startDate: '2026-03-07', dueDay: 15 }],
  ['is too short to hold a due day', { startDate: '2027-01-16', endDate: '2027-01-31' }],
])('a lease that %s leaves no days unbilled', (_, terms) => {
  expect(openingInvoices(leaseWith(terms), { today: '2027-01-15', billEarlierDays: true })).toHaveLength(1);
});

test('saved and accepted on any day, with any due day, a lease owes exactly one month’s rent', () => {
  for (let today = '2027-12-01'; today < '2028-05-01'; today = plusDays(today, 1)) {
    for (let dueDay = 1; dueDay <= 28; dueDay += 1) {
      const lease = leaseWith({ startDate: today, dueDay });
      const opening = openingInvoices(lease, { today, billEarlierDays: false });
      const onAcceptance = rentToIssue(
        { ...lease, nextDueDate: dueDateAfter(opening[0].dueDate, dueDay) },
        today,
      );
      expect([...opening, ...onAcceptance].map(({ amountCents }) => amountCents)).toEqual([150000]);
    }
  }
});
