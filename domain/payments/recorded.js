import { earlierOf, plusDays } from '../calendar/dates.js';

/** The ways of paying outside the app, which the landlord records. */
export const OUTSIDE_METHODS = { check: 'Check', cash: 'Cash', transfer: 'Transfer' };

/** Money can arrive well before a lease starts, and never after today. */
export const receivedBetween = ({ startDate }, today) => ({
  min: plusDays(earlierOf(startDate, today), -365),
  max: today,
});
