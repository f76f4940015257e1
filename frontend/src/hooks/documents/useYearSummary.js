import { reachesBackThrough, yearOfPaymentsPaper } from '@doorsill/domain/papers/yearOfPayments.js';
import { useEffect } from 'react';
import { paymentsOf } from '../../stores/history/sources';
import { leasesOfTenant } from '../../stores/leaseSources';
import { noReply } from '../../utils/errors';
import { useToday } from '../useClock';
import { useOnline } from '../useOnline';
import { joinRecords, useRecords } from '../useRecords';
import { useProfile, useUid } from '../useSession';
import { usePaperFile } from './usePaperFile';

/** The tenant's history, once it holds the whole of `year`. Part of a year would make a false proof. */
function useHistoryThrough(year) {
  const history = useRecords(paymentsOf(useUid()));
  const online = useOnline();
  const isShort = history.data && !reachesBackThrough(year, history);

  useEffect(() => {
    if (isShort && history.current) history.loadMore();
  }, [isShort, history]);

  return isShort ? { ...history, data: undefined, error: online ? null : noReply() } : history;
}

export function useYearSummary(year) {
  const tenantName = useProfile().displayName;
  const today = useToday();
  const inputs = joinRecords(
    [useHistoryThrough(year), useRecords(leasesOfTenant(useUid()))],
    (payments, leases) => ({ year, payments, leases, tenantName, today }),
  );
  return usePaperFile({
    paperId: `year_${year}`,
    name: `Rent payments ${year}`,
    inputs,
    draw: yearOfPaymentsPaper,
  });
}
