import Constants from 'expo-constants';
import { addNetworkStateListener } from 'expo-network';
import { AppState, Platform } from 'react-native';
import { portsAt, USUAL_PORTS } from '../ports.js';
import { connectServices } from '../rpc.js';

// Whatever served the app also runs the emulators and the local services, at the same offset.
const [servedFrom, appPort] = (
  Platform.OS === 'web' ? window.location.host : Constants.expoConfig.hostUri
).split(':');

export const host = servedFrom === 'localhost' ? '127.0.0.1' : servedFrom;
export const ports = portsAt(Number(appPort) - USUAL_PORTS.app);
export const services = connectServices(`http://${host}:${ports.services}`);

const listeners = new Set();
let socket;

function connect() {
  if (socket?.readyState <= WebSocket.OPEN) return;
  socket = new WebSocket(`ws://${host}:${ports.services}`);
  socket.onmessage = (event) => listeners.forEach((listener) => listener(JSON.parse(event.data)));
}

connect();
addNetworkStateListener(({ isConnected }) => isConnected && connect());
AppState.addEventListener('change', (state) => state === 'active' && connect());

/** Hears what a local service broadcasts under `topic`. Returns the way to stop. */
export function onBroadcast(topic, hear) {
  const listener = (message) => message.topic === topic && hear(message.data);
  listeners.add(listener);
  return () => listeners.delete(listener);
}
