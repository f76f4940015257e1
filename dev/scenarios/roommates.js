import { randomUUID } from 'node:crypto';

/** Sends one more invite to a lease, and gives its code. */
export const inviteTenant = async (landlord, { leaseId, contact }) =>
  (await landlord.call('invites.add', { id: randomUUID(), leaseId, contact })).inviteCode;

/** Invites `roommate`, or else a new tenant, who accepts. Gives that person. */
export async function givenRoommate(world, { landlord, leaseId, roommate, displayName = 'Noor Haddad' }) {
  roommate ??= await world.signUp({ role: 'tenant', displayName });
  const code = await inviteTenant(landlord, { leaseId, contact: roommate.email });
  await roommate.call('invites.accept', { code });
  return roommate;
}

export const removeTenant = (landlord, leaseId, { uid }) =>
  landlord.call('invites.removeTenant', { leaseId, tenantId: uid });

/** `mode` is `full_only`, `paused`, or `any` to lift the rule. */
export const setPaymentRule = (landlord, leaseId, mode, reason = 'A notice has been served.') =>
  landlord.call('payments.setRule', { leaseId, mode, reason });
