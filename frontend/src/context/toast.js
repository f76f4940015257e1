import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

/** A passing message. `extras` may hold a `title`, an `icon` and `onPress`. */
export function toast(message, tone = 'good', extras = {}) {
  Toast.show({
    type: 'doorsill',
    visibilityTime: tone === 'good' ? 3000 : 6000,
    props: { ...extras, message, tone },
  });
  AccessibilityInfo.announceForAccessibility(message);
}
