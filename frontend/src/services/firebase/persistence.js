// eslint-disable-next-line import/named -- Only the package's React Native entry exports it.
import { getReactNativePersistence } from 'firebase/auth';
import { keychain } from '../keychain';

export const persistence = getReactNativePersistence(keychain);
