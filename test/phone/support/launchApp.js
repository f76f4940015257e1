import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import App from '../../../frontend/app/App';
import '../../../frontend/app/screens';
import { eraseAccountData } from '../../../frontend/src/stores/accountData';
import { goWhenSignedIn } from '../../../frontend/src/stores/destination';
import { sessionStore } from '../../../frontend/src/stores/session';
import { server } from './fakeServer';

/** Lets timers and promises that are due run, and React draw their results. */
export const settle = () => act(() => new Promise((resolve) => setTimeout(resolve, 50)));

export async function openScreen(screen, params) {
  await act(async () => goWhenSignedIn({ screen, params }));
  await settle();
}

/** Starts the whole app on a new phone, signed in as `uid` if given. `records` must then hold `users/{uid}`. */
export async function launchApp({ uid = null, records = {}, actions = {} } = {}) {
  await eraseAccountData();
  await AsyncStorage.clear();
  sessionStore.setState(sessionStore.getInitialState());
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
  server.reset({ uid, records, actions });

  render(<App />);
  do await settle();
  while (sessionStore.getState().phase !== (uid ? 'signedIn' : 'signedOut'));
  await settle();
}
