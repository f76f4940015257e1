import { expect, test } from 'vitest';
import { simulate } from '../simulation/simulate.js';

test.each([
  ['dropped-key', 'each payment is charged at most once'],
  ['skimmed-payout', 'the landlord gets the full rent'],
])('the simulation catches a planted %s', async (plant, invariant) => {
  const { failure } = await simulate({ seed: 1, operations: 180, days: 30, tenants: 5, plant });
  expect(failure?.message).toContain(invariant);
});
