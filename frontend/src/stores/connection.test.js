import { connectionStore, noteServerAnswering, onBackOnline } from './connection';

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
