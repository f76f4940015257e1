import { nextCharges, skippable } from '@doorsill/domain/autopay/charges.js';
import { dateAt } from '@doorsill/domain/calendar/format.js';
import { Refusal } from '@doorsill/domain/refusal.js';
import { atomically } from '../../services/atomic.js';
import { changeAutopay, readOwnAutopay } from '../../services/autopay/autopays.js';

/** The call names the month, so that one which arrives late or twice cannot touch the month after. */
const settingSkip =
  (skipped) =>
  (context, { leaseId, periodMonth }) =>
    atomically(context, async (work) => {
      const { lease, autopay } = await readOwnAutopay(work, context, leaseId);
      if (!autopay?.enabled) throw new Refusal('autopay_off', 'Autopay is off, so nothing will be charged.');

      const charges = nextCharges(lease, autopay, dateAt(context.now, lease.timeZone));
      if (skippable(charges)?.periodMonth !== periodMonth)
        throw new Refusal('too_late', 'That payment is no longer the next one, so it can’t be changed.');
      changeAutopay(work, context, autopay, { skippedPeriod: skipped ? periodMonth : null });
    });

export const skipAutopay = settingSkip(true);
export const unskipAutopay = settingSkip(false);
