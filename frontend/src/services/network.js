import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

/** Reports whether the device has a link, now and at each change. */
export function watchLink(listener) {
  const report = ({ isConnected }) => listener(isConnected !== false);
  getNetworkStateAsync().then(report);
  const subscription = addNetworkStateListener(report);
  return () => subscription.remove();
}
