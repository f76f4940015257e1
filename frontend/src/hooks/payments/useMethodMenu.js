import { methodProblem } from '@doorsill/domain/payments/methods.js';
import { choose, confirm } from '../../context/dialogs';
import { toast } from '../../context/toast';
import { refreshMethods, removeMethod, setDefaultMethod } from '../../stores/payments/commands';
import { enabledAutopaysOf } from '../../stores/payments/sources';
import { useAnswer } from '../useAnswer';
import { useToday } from '../useClock';
import { useOnline } from '../useOnline';
import { useRecords } from '../useRecords';
import { useProfile, useUid } from '../useSession';
import { useTask } from '../useTask';
import { useVerifyMethod } from './useMethods';

const VERIFY = { value: 'verify', label: 'Verify this account', icon: 'shield-checkmark-outline' };
const PREFER = { value: 'prefer', label: 'Make it my default', icon: 'star-outline' };
const REMOVE = { value: 'remove', label: 'Remove', icon: 'trash-outline', tone: 'bad' };

/** What can be done to a saved method, and what each is used for. */
export function useMethodMenu() {
  const defaultMethodId = useProfile()?.defaultMethodId;
  const today = useToday();
  const { data: autopays } = useRecords(enabledAutopaysOf(useUid()));
  const [verify] = useVerifyMethod();
  // Whatever this mends reaches the list through its listener.
  useAnswer(useOnline() ? refreshMethods : null);

  const paysAutopay = ({ id }) => Boolean(autopays?.some(({ methodId }) => methodId === id));

  async function prefer(method) {
    await setDefaultMethod(method);
    toast(`${method.label} is now your default.`);
  }

  async function remove(method) {
    const effect = paysAutopay(method) ? 'Autopay uses it and will be turned off. ' : '';
    const agreed = await confirm({
      title: `Remove ${method.label}?`,
      message: `${effect}Payments that you’ve already sent aren’t affected.`,
      confirmLabel: 'Remove',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (!agreed) return;
    await removeMethod(method);
    toast(`${method.label} was removed.`);
  }

  const [open, busy] = useTask(async (method) => {
    const problem = methodProblem(method, today);
    const options = [
      problem === 'unverified' && VERIFY,
      !problem && method.id !== defaultMethodId && PREFER,
      REMOVE,
    ];
    const choice = await choose({ title: method.label, options: options.filter(Boolean) });
    await { verify, prefer, remove }[choice]?.(method);
  });

  return { open, busy, defaultMethodId, paysAutopay };
}
