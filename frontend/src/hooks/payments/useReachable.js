import { useOnline } from '../useOnline';
import { useRested } from './useRested';

const BLINK_MS = 3000;

/** Online, overlooking the blink that follows a failed call. Asking again at each blink would never end. */
export function useReachable() {
  const online = useOnline();
  return useRested(online, BLINK_MS) || online;
}
