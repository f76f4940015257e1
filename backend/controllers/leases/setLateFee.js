import { isDeepStrictEqual } from 'node:util';
import { newLateFeeFrom } from '@doorsill/domain/leases/lateFees.js';
import { Refusal } from '@doorsill/domain/refusal.js';
import { changeOwnLease } from '../../services/leases/changeOwnLease.js';
import { tellTenants } from '../../services/leases/tell.js';
import { postToLedger } from '../../services/ledger/postToLedger.js';

export const setLateFee = (context, { leaseId, lateFee }) =>
  changeOwnLease(context, leaseId, (work, stored, today) => {
    if (isDeepStrictEqual(lateFee, stored.lateFee ?? null)) return;
    if (stored.status === 'ended') throw new Refusal('ended', 'This lease has ended, so its terms stay.');

    const lateFeeFrom = lateFee && newLateFeeFrom(stored, today);
    const lateFeeWatch = stored.lateFeeWatch ? { ...stored.lateFeeWatch, rents: [] } : null;
    const lease = postToLedger(work, context, stored, (journal) =>
      journal.changeLease({ lateFee, lateFeeFrom, lateFeeWatch }),
    );
    tellTenants(work, context, 'late_fee_set', { lease });
  });
