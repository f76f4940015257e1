import { describeOpenCharge, describeUpcoming } from './chargeWords';

const rent = { amountCents: 150000, dueDate: '2027-03-01' };

test.each([
  [0, 0, '$1,500.00 · due Mar 1'],
  [50000, 0, '$1,000.00 left · due Mar 1'],
  [0, 50000, '$1,000.00 left · due Mar 1\n$500.00 is on its way'],
  [50000, 100000, '$1,000.00 is on its way'],
])('a charge with %i cents paid and %i in flight', (paidCents, inFlightCents, words) => {
  expect(describeOpenCharge({ ...rent, paidCents, inFlightCents })).toBe(words);
});

test.each([
  [150000, 0, '$1,500.00 due Mar 1'],
  [-50000, 50000, '$1,000.00 due Mar 1, after your $500.00 credit'],
  [-50000, 0, '$1,000.00 due Mar 1, after your $500.00 sent ahead'],
  [-150000, 150000, 'Nothing to pay on Mar 1: your $1,500.00 credit covers it'],
])('the next rent with %i cents payable and %i of credit', (payableCents, creditCents, words) => {
  expect(describeUpcoming(rent, { payableCents, creditCents })).toBe(words);
});
