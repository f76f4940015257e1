import { useEffect } from 'react';
import { groupsFor } from '../../config/documentGroups';
import { openMedia } from '../../services/mediaStore';
import { latestInvoices } from '../../stores/documents/sources';
import { useCurrentLease } from '../useLease';
import { useRecords } from '../useRecords';
import { useRole } from '../useSession';
import { useDocuments } from './useDocuments';

/** Keeps the top of the Documents tab and a tenant's leases on the device, whether or not they are ever opened. */
export function useOfflineDocuments() {
  const { data: lease, leases, current } = useCurrentLease();
  useDocuments({ groups: groupsFor(useRole()) });
  useRecords(lease ? latestInvoices(lease.id) : null);

  useEffect(() => {
    if (!current) return;
    // A failure is tried again at the next connection, and shown if the lease is opened before then.
    for (const { leasePdfKey } of leases) if (leasePdfKey) openMedia(leasePdfKey).catch(() => {});
  }, [leases, current]);
}
