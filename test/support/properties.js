import { plusDays } from '@doorsill/domain/calendar/dates.js';
import * as fc from 'fast-check';

const SEED = Number(process.env.DOORSILL_SEED ?? 20270101);

/** Checks a property on the same cases in every run. Set DOORSILL_SEED to try others. */
export function holds(arbitrary, check, numRuns = 300) {
  fc.assert(
    fc.property(arbitrary, (value) => void check(value)),
    { seed: SEED, numRuns },
  );
}

/** Four years, a leap year among them. */
export const anyDate = fc.nat(4 * 365).map((days) => plusDays('2027-01-01', days));

export const anyDayOfMonth = fc.integer({ min: 1, max: 28 });
