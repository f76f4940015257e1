import { isPlanActive } from '@doorsill/domain/plan/entitlement.js';
import { useState } from 'react';
import { toast } from '../../context/toast';
import { billing } from '../../services/billing';
import { clock } from '../../services/clock';
import { isDefinite, messageFor } from '../../utils/errors';
import { useAnswer } from '../useAnswer';
import { useUid } from '../useSession';
import { useTask } from '../useTask';

const getPlan = () => billing.getPlan();

export const useOffer = () => useAnswer(getPlan);

const OUTCOMES = {
  cancelled: { tone: 'soft', title: 'Purchase cancelled.', message: 'You weren’t charged.' },
  failed: {
    tone: 'bad',
    title: 'The purchase didn’t go through.',
    message: 'Check the payment method in your store account, then try again.',
  },
  // The plan's own state says so, for as long as it lasts.
  pending: null,
};

const UNCONFIRMED = {
  tone: 'waiting',
  title: 'We couldn’t confirm the purchase.',
  message: 'If the store charged you, tap Restore purchase. You won’t pay twice.',
};

const NOTHING_TO_RESTORE = {
  tone: 'soft',
  title: 'Nothing to restore.',
  message: 'This store account has no active Doorsill subscription.',
};

const refused = (error) => ({ tone: 'bad', message: messageFor(error) });

function purchaseOutcome(error) {
  if (error.reason in OUTCOMES) return OUTCOMES[error.reason];
  return isDefinite(error) ? refused(error) : UNCONFIRMED;
}

/** `outcome` holds a `Banner`'s props for an attempt that granted nothing. */
export function useUpgrade() {
  const buyer = { userId: useUid() };
  const [outcome, setOutcome] = useState(null);

  const [purchase, purchasing] = useTask(
    async () => {
      setOutcome(null);
      await billing.purchase(buyer);
    },
    (error) => setOutcome(purchaseOutcome(error)),
  );

  const [restore, restoring] = useTask(
    async () => {
      setOutcome(null);
      if (isPlanActive(await billing.restore(buyer), clock.now())) toast('Purchase restored');
      else setOutcome(NOTHING_TO_RESTORE);
    },
    (error) => setOutcome(refused(error)),
  );

  const [manage] = useTask(() => billing.manage(buyer));

  return { purchase, purchasing, restore, restoring, manage, outcome };
}
