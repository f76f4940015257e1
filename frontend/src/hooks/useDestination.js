import { useEffect } from 'react';
import { useStore } from 'zustand';
import { destinationStore, goWhenSignedIn } from '../stores/destination';
import { switchLease } from './useLease';
import { switchRole, useProfile, useRole } from './useSession';

export { goWhenSignedIn };

/** While `enabled`, puts a waiting destination's role and lease in view and hands it to `open`. */
export function useDestination(enabled, open) {
  const destination = useStore(destinationStore, (state) => state.destination);
  const role = useRole();
  const holdsItsRole = useProfile()?.roles.includes(destination?.role);

  useEffect(() => {
    if (!enabled || !destination) return;
    if (holdsItsRole && destination.role !== role) {
      switchRole(destination.role);
      return;
    }
    if (destination.leaseId && role === 'tenant') switchLease(destination.leaseId);
    goWhenSignedIn(null);
    open(destination);
  }, [enabled, destination, role, holdsItsRole, open]);
}
