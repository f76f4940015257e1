import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Whether the user can see this screen: it is on top, and the app is not in the background. */
export function useInFront() {
  const hidden = useSyncExternalStore(subscribe, () =>
    ['background', 'inactive'].includes(AppState.currentState),
  );
  return useIsFocused() && !hidden;
}
