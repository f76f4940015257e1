import { dayIn, dayOf, monthOf, plusDays, plusMonths } from '@doorsill/domain/calendar/dates.js';
import { dateAt } from '@doorsill/domain/calendar/format.js';
import { momentAt } from '@doorsill/domain/calendar/moments.js';
import { MINUTE } from '@doorsill/domain/durations.js';
import { LIMITS } from '@doorsill/domain/limits.js';

export const TIME_ZONE = 'America/New_York';

const FIRST_HOUR = 10;
const BETWEEN_EVENTS = 23 * MINUTE;

/** Collects events on past dates, and then lives through them in order on the world's clock. */
export function createTimeline(world, now) {
  const today = dateAt(now, TIME_ZONE);
  const eventsByDate = {};
  const offset = now - Date.now();

  /** The date `days` from today, or the nearest beyond it that can be a due day. */
  function dueDateIn(days) {
    const date = plusDays(today, days);
    return dayOf(date) <= LIMITS.lastDueDay ? date : dueDateIn(days + Math.sign(days));
  }

  const on = (date, event) => (eventsByDate[date] ??= []).push(event);

  return {
    today,
    dueDateIn,
    on,
    daysAgo: (days, event) => on(plusDays(today, -days), event),
    /** Lets the sweep and the processor do that day's work. */
    visit: (date) => (eventsByDate[date] ??= []),
    async play() {
      for (const date of Object.keys(eventsByDate)
        .sort()
        .filter((day) => day < today)) {
        const morning = momentAt(date, FIRST_HOUR, TIME_ZONE);
        for (const [index, event] of [world.passTime, ...eventsByDate[date]].entries()) {
          await world.services.clock.stopAt(morning + index * BETWEEN_EVENTS);
          await event();
        }
      }
      await world.services.clock.runFrom(Date.now() + offset);
      await world.passTime();
    },
  };
}

export const monthsBefore = (date, months) => dayIn(plusMonths(monthOf(date), -months), dayOf(date));
