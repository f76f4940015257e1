import { atomically } from '../../services/atomic.js';
import { offerAutopay } from '../../services/autopay/offer.js';
import { payoutAccountOf } from '../../services/payments/payoutAccounts.js';

export async function previewAutopay(context, choice) {
  const { quote, lease } = await atomically(context, (work) => offerAutopay(work, context, choice));
  const { status } = await payoutAccountOf(context, lease.landlordId);
  return { ...quote, payoutsReady: status === 'ready' };
}
