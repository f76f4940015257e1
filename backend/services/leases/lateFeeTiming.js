import { momentAt, MORNING_HOUR } from '@doorsill/domain/calendar/moments.js';
import { nextLateFeeDate, watchForLateFees } from '@doorsill/domain/leases/lateFees.js';

/** Set by every posting, so rent that is paid or on its way never brings the sweep to its lease. */
export function lateFeeTiming(lease, today) {
  const lateFeeWatch = watchForLateFees(lease, today);
  const date = nextLateFeeDate({ ...lease, lateFeeWatch });
  return { lateFeeWatch, lateFeeAt: date && momentAt(date, MORNING_HOUR, lease.timeZone) };
}
