/* global describe, jest */
import {
  device,
  getDevicePushTokenAsync,
  scheduleNotificationAsync,
} from '../../test/phone/support/fakeNotifications';
import { appPushContract } from '../../test/contracts/push';
import { clock } from './clock';
import { createLocalPush } from './push';

const mockListeners = new Set();
jest.mock('./clock', () => ({ clock: { now: () => 1_800_000_000_000 } }));
jest.mock('./launcherLink', () => ({
  onBroadcast(_topic, listener) {
    mockListeners.add(listener);
    return () => mockListeners.delete(listener);
  },
}));

const phone = {
  now: clock.now,
  tap: device.tap,
  allow: (granted) => (device.permission = { granted, canAskAgain: granted }),
  send: (token, message) => mockListeners.forEach((hear) => hear({ ...message, tokens: [token] })),
  tray: () =>
    scheduleNotificationAsync.mock.calls.map(([{ identifier, content, trigger }]) => ({
      message: { id: identifier, ...content },
      at: clock.now() + (trigger.seconds ?? 0) * 1000,
    })),
};

describe.each([
  ['with', async () => ({ type: 'ios', data: 'f00d' })],
  ['without', () => Promise.reject(new Error('No valid aps-environment entitlement'))],
])('the local Push, in a build %s push credentials', (_credentials, readToken) =>
  appPushContract(() => {
    getDevicePushTokenAsync.mockImplementation(readToken);
    scheduleNotificationAsync.mockClear();
    return { push: createLocalPush(), phone };
  }),
);
