import { daysBetween } from '../calendar/dates.js';
import { invalidField } from '../refusal.js';
import { runsUntil } from './rentSchedule.js';

const MOST_DAYS_AHEAD = 731;

/** Refuses the dates that a new lease cannot have `today`. */
export function checkNewTerm(lease, today) {
  if (!runsUntil(lease, today))
    throw invalidField('endDate', 'That date has passed. Choose a later one, or none.');
  if (daysBetween(today, lease.startDate) > MOST_DAYS_AHEAD)
    throw invalidField('startDate', 'Choose a start within the next two years.');
}
