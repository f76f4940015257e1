export const entitlementOf = (uid) => ({ doc: `entitlements/${uid}` });
