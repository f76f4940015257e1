import { randomUUID } from 'node:crypto';
import { givenLease } from '../../../dev/scenarios/leases.js';
import { ANYONE, SIGNED_IN } from '../support/actors.js';

const contact = 'new-tenant@example.com';

const lateFee = { kind: 'flat', graceDays: 0, amountCents: 5000 };

const secondLease = async ({ world, property, vacantUnitId: unitId, tenant }, terms) =>
  (await givenLease(world, { property, unitId, tenant, ...terms })).leaseId;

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
  'leases.cancel': forItsLandlord(async (scene) => ({
    leaseId: await secondLease(scene, { startDate: '2027-03-01' }),
  })),
  'leases.voidInvoice': forItsLandlord(({ leaseId }) => ({
    leaseId,
    invoiceId: `${leaseId}_2027-02`,
    reason: 'First month free',
  })),
  'leases.setLateFee': forItsLandlord(({ leaseId }) => ({ leaseId, lateFee })),
  'leases.waiveLateFee': forItsLandlord(async (scene) => {
    const leaseId = await secondLease(scene, { dueDay: 15, lateFee });
    await scene.world.travelTo('2027-01-16T15:00:00Z');
    return { leaseId, invoiceId: `${leaseId}_2027-01_late` };
  }),
  'leases.settleDeposit': forItsLandlord(async (scene) => ({
    id: randomUUID(),
    leaseId: await secondLease(scene, { endDate: '2027-01-15', depositCents: 200000, depositPaidBy: 'cash' }),
    deductions: [],
    returnedCents: 50000,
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
