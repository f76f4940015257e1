import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { biometricsName } from '../../services/biometrics';
import { lockSettingStore, presenceStore, setLock, unlock, watchPresence } from '../../stores/account/lock';
import { useAnswer } from '../useAnswer';
import { useSessionPhase } from '../useSession';
import { useTask } from '../useTask';

/** `name` is null on a device without biometrics, such as a browser. */
export function useLockSetting() {
  const [change] = useTask(setLock);
  return {
    enabled: useStore(lockSettingStore).enabled,
    name: useAnswer(biometricsName).data ?? null,
    change,
  };
}

/** `covered` also holds while the app is not in front, so that the app switcher's picture shows nothing. */
export function useLock() {
  const { enabled } = useStore(lockSettingStore);
  const { recognized, inFront } = useStore(presenceStore);
  const guarding = useSessionPhase() === 'signedIn' && enabled;
  const locked = guarding && !recognized;

  useEffect(() => (guarding ? watchPresence() : undefined), [guarding]);

  useEffect(() => {
    if (!locked) return;
    Keyboard.dismiss();
    unlock();
  }, [locked]);

  return { locked, covered: locked || (guarding && !inFront), unlock };
}
