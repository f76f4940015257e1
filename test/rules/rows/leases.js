import { randomUUID } from 'node:crypto';
import { givenLease } from '../../../dev/scenarios/leases.js';
import { ANYONE, SIGNED_IN } from '../support/actors.js';

const contact = 'new-tenant@example.com';

const forItsLandlord = (input) => ({ allow: ['landlord'], input });

async function pendingInvite({ world, property, vacantUnitId }) {
  const { leaseId } = await givenLease(world, { property, unitId: vacantUnitId, contact, accepted: false });
  return (await world.list('invites', { leaseId }))[0];
}

/** Holding the code is what lets a person in, so each caller gets one from a landlord outside the table. */
const codeInHand = async ({ world }) => ({
  code: (await givenLease(world, { contact, accepted: false })).inviteCode,
});

export default {
  'leases.create': forItsLandlord(({ vacantUnitId }) => ({
    id: randomUUID(),
    unitId: vacantUnitId,
    rentCents: 150000,
    dueDay: 1,
    startDate: '2027-02-01',
    contact,
  })),
  'leases.changeRent': forItsLandlord(({ leaseId }) => ({ leaseId, rentCents: 100, from: '2027-03-01' })),
  'leases.end': forItsLandlord(({ leaseId }) => ({ leaseId, endDate: '2027-01-31' })),
  'leases.extend': forItsLandlord(({ formerLeaseId }) => ({ leaseId: formerLeaseId, endDate: '2027-01-10' })),
  'leases.cancel': forItsLandlord(async ({ world, property, vacantUnitId: unitId, tenant }) => ({
    leaseId: (await givenLease(world, { property, unitId, tenant, startDate: '2027-03-01' })).leaseId,
  })),
  'leases.voidInvoice': forItsLandlord(({ leaseId }) => ({
    leaseId,
    invoiceId: `${leaseId}_2027-02`,
    reason: 'First month free',
  })),

  'invites.preview': { allow: ANYONE, input: codeInHand },
  'invites.accept': { allow: SIGNED_IN, input: codeInHand },
  'invites.resend': forItsLandlord(async (scene) => ({
    id: randomUUID(),
    replacesId: (await pendingInvite(scene)).id,
    contact,
  })),
  'invites.revoke': forItsLandlord(async (scene) => ({ inviteId: (await pendingInvite(scene)).id })),
};
