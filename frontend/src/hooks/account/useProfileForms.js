import { emailInput, nameInput, phoneInput } from '@doorsill/domain/schemas/account.js';
import { addressChallenge } from '../../stores/account/challenges';
import { rename } from '../../stores/account/profile';
import { noReply } from '../../utils/errors';
import { useCheckedForm } from '../useCheckedForm';
import { useOnline } from '../useOnline';
import { useProfile } from '../useSession';
import { useCodeStep } from './useCodeStep';
import { useFinish } from './useFinish';

export function useNameForm() {
  const { id, displayName } = useProfile();
  const online = useOnline();
  const finish = useFinish();
  return useCheckedForm({
    schema: nameInput,
    defaultValues: { displayName },
    async onSubmit(values) {
      // Offline, Firestore would hold the write in memory and never answer.
      if (!online) throw noReply();
      await rename(id, values.displayName);
      finish('Your name is saved.');
    },
  });
}

/** `field` is `email` or `phone`. */
export function useAddressForm(field) {
  const finish = useFinish();
  const { step, begin } = useCodeStep();
  const form = useCheckedForm({
    schema: field === 'email' ? emailInput : phoneInput,
    defaultValues: { [field]: '' },
    askBeforeLeaving: step === null,
    onSubmit: (values) => begin(addressChallenge(values[field]), () => finish(`Your ${field} is verified.`)),
  });
  return { form, step };
}
