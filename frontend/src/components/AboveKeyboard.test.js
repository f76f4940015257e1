import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { AboveKeyboard } from './AboveKeyboard';

const WINDOW_HEIGHT = 800;
const SYSTEM_BARS = 72;

const keyboard = (change, screenY) =>
  act(async () => {
    for (const when of ['Will', 'Did'])
      DeviceEventEmitter.emit(`keyboard${when}${change}`, { endCoordinates: { screenY } });
  });

test('room is made for the keyboard, and all of it is given back', async () => {
  render(<AboveKeyboard testID="frame" />);
  const frame = screen.getByTestId('frame');
  await act(async () =>
    fireEvent(frame, 'layout', { persist() {}, nativeEvent: { layout: { y: 0, height: WINDOW_HEIGHT } } }),
  );

  await keyboard('Show', 500);
  expect(frame).toHaveStyle({ paddingBottom: 300 });

  await keyboard('Hide', WINDOW_HEIGHT - SYSTEM_BARS);
  expect(frame).toHaveStyle({ paddingBottom: 0 });
});
