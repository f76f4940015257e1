import { totalCents } from '@doorsill/domain/payments/amounts.js';
import { applyCharge } from './applyCharge.js';
import { payoutAccountOf } from './payoutAccounts.js';

async function orderFor(context, payment, payoutAccount) {
  const { processorAccountId } = payoutAccount ?? (await payoutAccountOf(context, payment.landlordId));
  return {
    idempotencyKey: payment.id,
    paymentId: payment.id,
    customerId: payment.processorCustomerId,
    methodId: payment.processorMethodId,
    payoutAccountId: processorAccountId,
    totalCents: totalCents(payment),
    payoutCents: payment.amountCents,
    unattended: payment.autopay,
  };
}

/** Charges a committed payment. With no answer it stays pending, for the webhook or the sweep to resolve. */
export async function submitPayment(context, payment, payoutAccount) {
  let charge;
  try {
    charge = await context.processor.charge(await orderFor(context, payment, payoutAccount));
  } catch (error) {
    context.log.warn(`The processor gave no answer for payment ${payment.id}: ${error.message}`);
    return payment;
  }
  return applyCharge(context, payment, charge);
}

/** Asks the processor how a payment stands. It never charges. */
export async function refreshPayment(context, payment) {
  const charge = await context.processor.getCharge(payment.id);
  return charge ? applyCharge(context, payment, charge) : payment;
}

/** Fails a pending payment once the processor agrees. If money has begun to move, the payment follows that. */
export async function withdrawPayment(context, payment) {
  return applyCharge(
    context,
    payment,
    await context.processor.cancelCharge(await orderFor(context, payment)),
  );
}
