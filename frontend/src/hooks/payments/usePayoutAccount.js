import { toast } from '../../context/toast';
import { setUpPayouts } from '../../stores/payments/commands';
import { freshPayoutAccount, payoutAccountOf } from '../../stores/payments/sources';
import { useRecords } from '../useRecords';
import { useUid } from '../useSession';
import { useTask } from '../useTask';

/** The landlord's `{ status }`. Unless it is ready the processor is asked once, in case its webhook was lost. */
export function usePayoutAccount() {
  const stored = useRecords(payoutAccountOf(useUid()));
  const fresh = useRecords(
    stored.data !== undefined && stored.data?.status !== 'ready' ? freshPayoutAccount : null,
  );
  return stored.data === null ? fresh : stored;
}

export const usePayoutSetup = () =>
  useTask(async () => {
    if (await setUpPayouts()) toast('Your payout details were saved.');
  });
