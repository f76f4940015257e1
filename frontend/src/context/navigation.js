import { createNavigationContainerRef } from '@react-navigation/native';

/** The navigator, for what stands outside every screen. */
export const container = createNavigationContainerRef();
