import { useEffect } from 'react';
import { adapters, missingAdapters } from '../services/adapters';
import { finishLaunch } from '../services/launch';
import { noteServerAnswering, watchConnection } from '../stores/connection';
import { resumeSession, watchLogin } from '../stores/session';
import { useSessionPhase } from './useSession';

const afterPaint = (task) => requestAnimationFrame(() => setTimeout(task));

/** Paints from what the device has saved, and only then starts Firebase and calls `loadTheRest`. */
export function useLaunch(loadTheRest) {
  const ready = useSessionPhase() !== 'starting';

  useEffect(() => {
    resumeSession();
    return watchConnection();
  }, []);

  useEffect(() => {
    if (!ready) return;
    afterPaint(() => {
      finishLaunch();
      if (missingAdapters.length > 0) return;
      watchLogin().catch(() => noteServerAnswering(false));
      loadTheRest();
    });
  }, [ready, loadTheRest]);

  return { ready, missingAdapters, overlays: adapters.overlays ?? [] };
}
