import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import { loadFirebase } from '../services/firebase';
import { connectionStore, noteServerAnswering, onBackOnline, watchConnection } from './connection';

jest.useFakeTimers();

test('only a silence that lasts counts as offline', () => {
  const cameBack = jest.fn();
  onBackOnline(cameBack);

  noteServerAnswering(false);
  jest.advanceTimersByTime(500);
  noteServerAnswering(true);
  jest.advanceTimersByTime(5000);
  expect(cameBack).not.toHaveBeenCalled();

  noteServerAnswering(false);
  jest.advanceTimersByTime(2000);
  expect(connectionStore.getState().answering).toBe(false);
  noteServerAnswering(true);
  expect(cameBack).toHaveBeenCalledTimes(1);
});

test('a lost link that the phone never reports as regained is looked at again', async () => {
  const stop = watchConnection();
  getNetworkStateAsync.mockResolvedValueOnce({ isConnected: true });

  addNetworkStateListener.mock.lastCall[0]({ isConnected: false });
  expect(connectionStore.getState().linked).toBe(false);
  await jest.advanceTimersByTimeAsync(2000);

  expect(connectionStore.getState().linked).toBe(true);
  stop();
});

test('a return to the app tries a silent server at once', async () => {
  const reconnect = jest.spyOn(await loadFirebase(), 'reconnect');
  const stop = watchConnection();
  getNetworkStateAsync.mockResolvedValueOnce({ isConnected: true });
  noteServerAnswering(false);

  AppState.addEventListener.mock.lastCall[1]('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(reconnect).toHaveBeenCalledTimes(1);
  stop();
});
