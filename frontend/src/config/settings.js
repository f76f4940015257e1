export const SETTINGS = {
  appUrl: process.env.EXPO_PUBLIC_DOORSILL_APP_URL,
  termsUrl: process.env.EXPO_PUBLIC_DOORSILL_TERMS_URL,
  privacyUrl: process.env.EXPO_PUBLIC_DOORSILL_PRIVACY_URL,
};
