export function readSettings(env = process.env) {
  return {
    // Read on use: the Firebase CLI lists the functions before it loads their environment.
    get appUrl() {
      if (!env.DOORSILL_APP_URL) throw new Error('The setting DOORSILL_APP_URL is missing.');
      return env.DOORSILL_APP_URL;
    },
  };
}
