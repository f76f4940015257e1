import { useSyncExternalStore } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform } from 'react-native';

function subscribe(listener) {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map((name) =>
    Keyboard.addListener(name, listener),
  );
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

// Edge to edge, Android reports a closed keyboard as tall as the system bars, which would leave a gap.
const mustMakeRoom = () => Platform.OS !== 'android' || Keyboard.isVisible();

/** A view whose content ends where the keyboard begins. */
export function AboveKeyboard(props) {
  const enabled = useSyncExternalStore(subscribe, mustMakeRoom);
  return <KeyboardAvoidingView behavior="padding" enabled={enabled} {...props} />;
}
