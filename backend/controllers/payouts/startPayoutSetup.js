import { payoutAccountOf } from '../../services/payments/payoutAccounts.js';

/** Gives the secret that opens the processor's sheet for the landlord's own account. */
export async function startPayoutSetup(context) {
  const { processorAccountId } = await payoutAccountOf(context, context.uid);
  return context.processor.startPayoutSetup(processorAccountId);
}
