import { daysBetween, plusDays } from '../calendar/dates.js';
import { dateAt } from '../calendar/format.js';
import { hourAt, momentAt, MORNING_HOUR } from '../calendar/moments.js';
import { DAYS_FROM_DUE, LATE_ALERT } from './steps.js';

const NIGHT_HOUR = 21;
const STEPS = Object.keys(DAYS_FROM_DUE);

export const NOTHING_PLANNED = { sendAt: null, alertAt: null };

/** `now` itself between 09:00 and 21:00 in `timeZone`, and otherwise the next 09:00 there. */
export function nextDecentMoment(now, timeZone) {
  const hour = hourAt(now, timeZone);
  if (hour >= MORNING_HOUR && hour < NIGHT_HOUR) return now;
  return momentAt(plusDays(dateAt(now, timeZone), hour < MORNING_HOUR ? 0 : 1), MORNING_HOUR, timeZone);
}

export const nightfall = (now, timeZone) => momentAt(dateAt(now, timeZone), NIGHT_HOUR, timeZone);

/** When `step` is due: `sendAt` for a tenant's reminder, `alertAt` for the landlord's alert. */
export function planStep({ dueDate, timeZone }, step = STEPS[0]) {
  const moment = momentAt(plusDays(dueDate, DAYS_FROM_DUE[step]), MORNING_HOUR, timeZone);
  return { ...NOTHING_PLANNED, [step === LATE_ALERT ? 'alertAt' : 'sendAt']: moment };
}

/**
 * For an unpaid invoice: the `step` that its tenants are owed at `now`, if any, and the `plan` for the next one.
 * Steps that were missed are passed over, and `lastStep`, the last that went out, is never repeated.
 */
export function reminderDue({ lastStep, ...due }, now) {
  if (lastStep === LATE_ALERT) return { step: null, plan: NOTHING_PLANNED };

  const daysPastDue = daysBetween(due.dueDate, dateAt(now, due.timeZone));
  const reached = STEPS.findLastIndex((step) => DAYS_FROM_DUE[step] <= daysPastDue);
  if (STEPS[reached] === LATE_ALERT) return { step: null, plan: planStep(due, LATE_ALERT) };

  const sendAt = nextDecentMoment(now, due.timeZone);
  if (sendAt > now) return { step: null, plan: { ...NOTHING_PLANNED, sendAt } };

  const step = reached > STEPS.indexOf(lastStep) ? STEPS[reached] : null;
  return { step, plan: planStep(due, STEPS[reached + 1]) };
}
