import pMap from 'p-map';
import { leasesOfMember } from '../../services/account/memberships.js';
import { atomically } from '../../services/atomic.js';
import { queryRecords } from '../../services/records.js';

const LEASES_AT_ONCE = 16;

/** Copies a new display name to the user's leases. Events can come out of order, so it reads the name afresh. */
export async function carryName(context, { params: { uid }, before, after }) {
  if (before.displayName === after.displayName) return;

  const rename = ({ id }) =>
    atomically(context, async (work) => {
      const [lease, user] = await work.getAll([`leases/${id}`, `users/${uid}`]);
      if (user) work.update(`leases/${id}`, { names: { ...lease.names, [uid]: user.displayName } });
    });
  await pMap(await queryRecords(leasesOfMember(context, uid).select()), rename, {
    concurrency: LEASES_AT_ONCE,
  });
}
