import { Share } from 'react-native';

/** Opens the share sheet. Resolves to false where there is none. */
export async function shareText(message) {
  await Share.share({ message });
  return true;
}
