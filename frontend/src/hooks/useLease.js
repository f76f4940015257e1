import { useMemo } from 'react';
import { useStore } from 'zustand';
import { profileStore } from '../stores/accountData';
import { leaseById, leasesOfTenant } from '../stores/leaseSources';
import { useRecords } from './useRecords';
import { useRole, useUid } from './useSession';

const liveThenNewest = (a, b) => (a.status === 'ended') - (b.status === 'ended') || b.createdAt - a.createdAt;

function useTenantLeases() {
  const uid = useUid();
  return useRecords(useRole() === 'tenant' ? leasesOfTenant(uid) : null);
}

/** The lease that a tenant has in view as `data`, null where they have none, and all of theirs as `leases`. */
export function useCurrentLease() {
  const result = useTenantLeases();
  const leaseId = useStore(profileStore, (state) => state.leaseId);
  return useMemo(() => {
    const leases = [...(result.data ?? [])].sort(liveThenNewest);
    return {
      ...result,
      leases,
      data: result.data && (leases.find(({ id }) => id === leaseId) ?? leases[0] ?? null),
    };
  }, [result, leaseId]);
}

export const switchLease = (leaseId) => profileStore.setState({ leaseId });

/** One lease, for either party. A tenant's are all in hand already, also offline. */
export function useLease(leaseId) {
  const own = useTenantLeases();
  const inHand = own.data?.find(({ id }) => id === leaseId);
  const fetched = useRecords(leaseId && !inHand ? leaseById(leaseId) : null);
  return inHand ? { ...own, data: inHand } : fetched;
}
