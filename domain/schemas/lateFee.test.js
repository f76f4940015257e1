import { expect, test } from 'vitest';
import { lateFee } from './lateFee.js';

const typed = (fields) =>
  lateFee.safeParse({ kind: 'percent', graceDays: ' 5', basisPoints: '5', amountCents: '', ...fields });

test.each([
  ['5', 500],
  [' 2.5 % ', 250],
  ['.75', 75],
])('a typed percent of "%s" is %i basis points', (text, basisPoints) => {
  expect(typed({ basisPoints: text }).data).toEqual({ kind: 'percent', graceDays: 5, basisPoints });
});

test.each([
  ...['', '0', '26', '$5', '2,5', '-1'].map((text) => ['basisPoints', text]),
  ...['', '31', '1.5', '-1'].map((text) => ['graceDays', text]),
])('%s of "%s" is refused at its field', (name, text) => {
  expect(typed({ [name]: text }).error.issues).toMatchObject([{ path: [name] }]);
});

test('no fee ignores what was typed for one', () => {
  expect(typed({ kind: 'none', graceDays: 'x' })).toEqual({ success: true, data: null });
});
