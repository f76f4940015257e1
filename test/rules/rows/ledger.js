import { randomUUID } from 'node:crypto';
import { givenMethod, givenPaid } from '../../../dev/scenarios/payments.js';
import { recordPayment } from '../../../dev/scenarios/records.js';

const TODAY = '2027-01-15';

const forItsLandlord = (input) => ({ allow: ['landlord'], input });

const newEntry = ({ leaseId }, fields) => ({ id: randomUUID(), leaseId, amountCents: 2000, ...fields });

const cash = (scene) => newEntry(scene, { method: 'cash', date: TODAY, payerId: scene.tenant.uid });

export default {
  'ledger.recordPayment': forItsLandlord(cash),
  'ledger.addCharge': forItsLandlord((scene) => newEntry(scene, { label: 'Water', dueDate: TODAY })),
  'ledger.addCredit': forItsLandlord((scene) => newEntry(scene, { label: 'Repair' })),
  'ledger.reversePayment': forItsLandlord(async (scene, caller) => ({
    leaseId: scene.leaseId,
    paymentId: await recordPayment(caller, cash(scene)),
    reason: 'Entered twice',
  })),
  'ledger.payment': forItsLandlord(async (scene, caller) => {
    const [entry] = await scene.world.list('ledger', { paymentId: await recordPayment(caller, cash(scene)) });
    return { entryId: entry.id };
  }),
  'ledger.refund': forItsLandlord(async (scene) => {
    const { world, tenant, leaseId } = scene;
    const methodId = await givenMethod(world, tenant);
    const paymentId = await givenPaid(world, tenant, { leaseId, methodId, amountCents: 5000 });
    return newEntry(scene, { paymentId, owedAgain: true, refundedCents: 0 });
  }),
};
