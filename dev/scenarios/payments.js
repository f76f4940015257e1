import { randomUUID } from 'node:crypto';
import { FEE_SCHEDULE_PATH } from '@doorsill/backend/services/payments/feeSchedule.js';
import { STANDARD_FEES } from '@doorsill/domain/money/fees.js';
import { TEST_BANKS, TEST_CARDS, TEST_ROUTING_NUMBER } from '../services/processor/testNumbers.js';

export const testBankDetails = (name) => ({
  holder: 'Test Holder',
  routingNumber: TEST_ROUTING_NUMBER,
  accountNumber: TEST_BANKS[name].number,
});

/** Types the test number called `name` into the processor's sheet. Gives `{ id, label }`. */
export function enterTestNumber(processor, clientSecret, name, { expiry = '12/34' } = {}) {
  if (TEST_CARDS[name]) {
    return processor.enterCard(clientSecret, {
      number: TEST_CARDS[name].number,
      expiry,
      securityCode: '123',
    });
  }
  return processor.enterBank(clientSecret, testBankDetails(name));
}

/** Saves one of the methods in testNumbers.js. `options.expiry` is a card's MM/YY. */
export async function givenMethod(world, tenant, name = 'card', options) {
  const { clientSecret } = await tenant.call('methods.startSetup');
  const { id } = await enterTestNumber(world.services.processor, clientSecret, name, options);
  return (await tenant.call('methods.save', { processorMethodId: id })).id;
}

/** Previews and confirms, by default all that is payable, and leaves the payment in flight. */
export async function pay(world, tenant, { leaseId, methodId, amountCents, invoiceId }) {
  amountCents ??= (await world.read(`leases/${leaseId}`)).payableCents;
  const preview = await tenant.call('payments.preview', { leaseId, methodId, amountCents, invoiceId });
  return (await tenant.call('payments.confirm', { previewId: preview.id })).id;
}

/** The processor keeps a refused webhook for later, which would hide a fault in the back end from a scenario. */
async function atProcessor({ services: { processor } }, paymentId, act) {
  await act(processor);
  const { problem } = (await processor.listEvents(paymentId)).at(-1);
  if (problem) throw new Error(`The webhook failed: ${problem}`);
}

export const settlePayment = (world, paymentId) =>
  atProcessor(world, paymentId, (processor) => processor.settle(paymentId));

/** Fails a payment in flight, or returns one that has succeeded. */
export const failPayment = (world, paymentId, failureCode) =>
  atProcessor(world, paymentId, (processor) => processor.fail(paymentId, failureCode));

export const refundPayment = (world, paymentId, { amountCents, owedAgain = true }) =>
  atProcessor(world, paymentId, (processor) =>
    processor.refundFromDashboard({ paymentId, refundId: randomUUID(), amountCents, owedAgain }),
  );

export async function givenPaid(world, tenant, details) {
  const paymentId = await pay(world, tenant, details);
  await settlePayment(world, paymentId);
  return paymentId;
}

/** Replaces the rate for `bank`, `card` or both. */
export async function changeFees(world, rates) {
  await world.db.doc(FEE_SCHEDULE_PATH).set({ ...STANDARD_FEES, ...rates });
}
