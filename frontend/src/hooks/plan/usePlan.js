import {
  freeEntitlement,
  isPlanActive,
  planStateAt,
  propertyLimitAt,
} from '@doorsill/domain/plan/entitlement.js';
import { entitlementOf } from '../../stores/plan/sources';
import { clock } from '../../services/clock';
import { useNow } from '../useClock';
import { joinRecords, useRecords } from '../useRecords';
import { useUid } from '../useSession';

/** Where the landlord stands with the plan, by the server's record and never by the store's word on the phone. */
export function usePlan() {
  const uid = useUid();
  // `useNow` alone runs up to a minute behind, which would show a plan that has just lapsed as active.
  const now = Math.max(useNow(), clock.now());

  return joinRecords([useRecords(entitlementOf(uid))], (saved) => {
    const entitlement = saved ?? freeEntitlement(uid);
    return {
      ...entitlement,
      state: planStateAt(entitlement, now),
      active: isPlanActive(entitlement, now),
      propertyLimit: propertyLimitAt(entitlement, now),
    };
  });
}
