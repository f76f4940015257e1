import AsyncStorage from '@react-native-async-storage/async-storage';
// eslint-disable-next-line import/named -- Only the package's React Native entry exports it.
import { getReactNativePersistence } from 'firebase/auth';

export const persistence = getReactNativePersistence(AsyncStorage);
