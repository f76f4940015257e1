import * as SplashScreen from 'expo-splash-screen';

SplashScreen.preventAutoHideAsync();

/** Called once the first screen has been drawn. */
export const finishLaunch = () => SplashScreen.hideAsync();
