const linksTo = (host) => ({
  ios: { associatedDomains: [`applinks:${host}`] },
  android: {
    intentFilters: [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host }],
      },
    ],
  },
});

/** Adds to app.json what depends on where Doorsill is deployed. */
module.exports = ({ config }) => {
  const appUrl = process.env.EXPO_PUBLIC_DOORSILL_APP_URL;
  const links = appUrl?.startsWith('https://') ? linksTo(new URL(appUrl).hostname) : {};
  // Android gives no push token without the Firebase project's own file.
  const googleServicesFile = process.env.DOORSILL_GOOGLE_SERVICES_FILE;

  return {
    ...config,
    ios: { ...config.ios, ...links.ios },
    android: { ...config.android, ...links.android, googleServicesFile },
  };
};
