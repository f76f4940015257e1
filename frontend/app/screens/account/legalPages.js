import { openURL } from 'expo-linking';
import { SETTINGS } from '../../../src/config/settings';

/** Those that this build's settings give an address for. */
export const legalPages = () =>
  [
    { title: 'Terms of use', icon: 'reader-outline', url: SETTINGS.termsUrl },
    { title: 'Privacy policy', icon: 'eye-off-outline', url: SETTINGS.privacyUrl },
  ]
    .filter(({ url }) => url)
    .map(({ url, ...look }) => ({ ...look, role: 'link', onPress: () => openURL(url) }));
