import { syncPayoutAccount } from '../../services/payments/payoutAccounts.js';

export async function refreshPayouts(context) {
  const { status } = await syncPayoutAccount(context, context.uid);
  return { status };
}
