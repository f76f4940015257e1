import { isInForce } from '@doorsill/domain/autopay/quote.js';
import { suggestedMethod } from '@doorsill/domain/payments/methods.js';
import { autopayChoice } from '@doorsill/domain/schemas/autopay.js';
import { useWatch } from 'react-hook-form';
import { toast } from '../../context/toast';
import { turnOnAutopay } from '../../stores/autopay/commands';
import { useCheckedForm } from '../useCheckedForm';
import { useToday } from '../useClock';
import { useOnline } from '../useOnline';
import { useProfile } from '../useSession';
import { useAutopayQuote } from './useAutopayQuote';

const UNCHANGED = { methodId: null, day: null, share: null };
const WHOLE_RENT = 0;

/** The method, day and share on show. The form holds only the tenant's changes, so the rest follows the server. */
export function useAutopayForm({ lease, autopay, methods }) {
  const today = useToday(lease.timeZone);
  const online = useOnline();
  const { defaultMethodId } = useProfile();
  const form = useCheckedForm({ schema: autopayChoice, defaultValues: UNCHANGED, onSubmit: save });
  const changes = useWatch({ control: form.control });

  const isOn = Boolean(autopay?.enabled);
  const methodWith = (methodId) => methods.find(({ id }) => id === methodId);
  const suggested = suggestedMethod(methods, [autopay?.methodId, defaultMethodId], today);
  const standing = {
    methodId: isOn ? autopay.methodId : suggested?.id,
    day: autopay?.day ?? lease.dueDay,
    share: autopay?.shareCents ?? WHOLE_RENT,
  };
  const method = methodWith(changes.methodId) ?? methodWith(standing.methodId) ?? null;
  const choice = {
    leaseId: lease.id,
    methodId: method?.id ?? null,
    day: changes.day ?? standing.day,
    shareCents: (changes.share ?? standing.share) || null,
  };
  const quote = useAutopayQuote(choice, { lease, autopay, today });

  async function save() {
    await turnOnAutopay(choice, quote.data).finally(quote.retry);
    form.reset(UNCHANGED);
    toast(isOn ? 'Autopay is updated.' : 'Autopay is on.');
  }

  const change = (name) => (value) => {
    form.clearErrors();
    form.setValue(name, value === standing[name] ? null : value, { shouldDirty: true });
  };

  return {
    lease,
    autopay,
    methods,
    today,
    online,
    isOn,
    method,
    day: choice.day,
    shareCents: choice.shareCents,
    quote,
    isInForce: isInForce(autopay, choice),
    chooseMethod: change('methodId'),
    chooseDay: change('day'),
    chooseShare: (cents) => change('share')(cents ?? WHOLE_RENT),
    canSubmit: online && quote.data?.charges.length > 0,
    submit: form.submit,
    busy: form.busy,
    problem: form.problem ?? form.formState.errors.methodId?.message,
  };
}
