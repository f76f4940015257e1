import { useEffect } from 'react';
import { useStore } from 'zustand';
import { activityStore, attemptsStore, checkAttempt, forgetAttempt } from '../../stores/payments/attempts';
import { useOnline } from '../useOnline';

/** The lease's confirm whose outcome the tenant has not seen, or null. It is checked whenever a connection allows. */
export function useAttempt(leaseId) {
  const attempt = useStore(attemptsStore, (attempts) => attempts[leaseId]);
  const id = attempt?.id;
  const activity = useStore(activityStore, (activities) => activities[id]);
  const canCheck = useOnline() && attempt?.outcome === 'unknown' && activity !== 'sending';

  useEffect(() => {
    if (canCheck) checkAttempt(leaseId, id);
  }, [canCheck, leaseId, id]);

  if (!attempt) return null;
  return {
    ...attempt,
    stalled: canCheck && activity === 'stalled',
    check: () => checkAttempt(leaseId, id),
    dismiss: () => forgetAttempt(leaseId),
  };
}
