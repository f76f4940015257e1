import { Filter } from 'firebase-admin/firestore';

/** Every lease that a user is on, as its landlord or as a tenant. */
export const leasesOfMember = ({ db }, uid) =>
  db.collection('leases').where('memberIds', 'array-contains', uid);

/** The same, with those that they were removed from, where their money may still be in flight. */
export const leasesEverJoined = ({ db }, uid) =>
  db
    .collection('leases')
    .where(Filter.or(...['memberIds', 'removedIds'].map((ids) => Filter.where(ids, 'array-contains', uid))));
