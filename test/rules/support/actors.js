/** The people of the access table. The tenant and the roommate share a lease, which the removed tenant was on. */
export const PEOPLE = {
  tenant: { role: 'tenant', displayName: 'Maya Okafor', twoFactorKey: 'key-of-the-tenant' },
  landlord: { role: 'landlord', displayName: 'Rosa Alvarez', twoFactorKey: 'key-of-the-landlord' },
  roommate: { role: 'tenant', displayName: 'Noor Haddad', twoFactorKey: null },
  removedTenant: { role: 'tenant', displayName: 'Iris Novak', twoFactorKey: null },
  formerTenant: { role: 'tenant', displayName: 'Felix Brandt', twoFactorKey: null },
  otherLandlord: { role: 'landlord', displayName: 'Owen Pryce', twoFactorKey: null },
};

const fullySignedIn = ([name, { twoFactorKey }]) => [
  name,
  { as: name, ...(twoFactorKey && { twoFactorKey }) },
];

/** Everyone whom each row is tried against: whose token they hold, if any, and its claims. */
export const ACTORS = {
  ...Object.fromEntries(Object.entries(PEOPLE).map(fullySignedIn)),
  tenantsPasswordOnly: { as: 'tenant' },
  landlordsPasswordOnly: { as: 'landlord' },
  tenantsOldKey: { as: 'tenant', twoFactorKey: 'key-of-an-earlier-time' },
  deletedUser: { as: 'deletedUser' },
  signedOut: {},
};

export const TENANTS = ['tenant', 'roommate'];
export const LANDLORDS = ['landlord', 'otherLandlord'];
export const MEMBERS = ['tenant', 'landlord', 'roommate'];
export const SIGNED_IN = Object.keys(PEOPLE);
export const ANYONE = Object.keys(ACTORS);
