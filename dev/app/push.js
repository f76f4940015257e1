import AsyncStorage from '@react-native-async-storage/async-storage';
import * as tray from '../../frontend/src/services/tray';
import { newId } from '../../frontend/src/utils/newId';
import { clock } from './clock.js';
import { onBroadcast } from './launcherLink.js';

const TOKEN_KEY = 'doorsill-dev/push-token';

/** For a browser, a simulator, or a build without push credentials. */
async function madeUpToken() {
  const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `local:${newId()}`;
  await AsyncStorage.setItem(TOKEN_KEY, token);
  return token;
}

/** Pushes come over the launcher's socket, so they arrive only while the app is running. */
export function createLocalPush() {
  let token = null;

  return {
    async register() {
      const isAllowed = (await tray.readPermission())?.granted;
      token = isAllowed ? ((await tray.readDeviceToken().catch(() => null)) ?? (await madeUpToken())) : null;
      return token;
    },

    onReceive(listener) {
      const arrive = (message) => listener(message, { tapped: false });
      const stops = [
        onBroadcast('push', ({ tokens, ...message }) => tokens.includes(token) && arrive(message)),
        tray.onArrival(arrive),
        tray.onTap((message) => listener(message, { tapped: true })),
      ];
      return () => stops.forEach((stop) => stop());
    },

    schedule: (message, at) => tray.show(message, at ? at - clock.now() : 0),
  };
}
