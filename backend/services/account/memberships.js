/** Every lease that a user is on, as its landlord or as a tenant. */
export const leasesOfMember = ({ db }, uid) =>
  db.collection('leases').where('memberIds', 'array-contains', uid);
