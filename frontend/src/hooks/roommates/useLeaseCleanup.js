import { useEffect } from 'react';
import { leasesOfTenant } from '../../stores/leaseSources';
import { keepOnlyLeases } from '../../stores/roommates/heldLeases';
import { useRecords } from '../useRecords';
import { useProfile, useUid } from '../useSession';

/** Takes a lease off the device once the server says that its user is no longer on it. */
export function useLeaseCleanup() {
  const uid = useUid();
  const { data, current } = useRecords(useProfile()?.roles.includes('tenant') ? leasesOfTenant(uid) : null);

  useEffect(() => {
    if (current) keepOnlyLeases(data.map(({ id }) => id)).catch(console.warn);
  }, [data, current]);
}
