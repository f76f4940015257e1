import { contactInput, signInInput } from '@doorsill/domain/schemas/account.js';
import { signInChallenge } from '../../stores/account/challenges';
import { signInWithPassword } from '../../stores/account/signIn';
import { useCheckedForm } from '../useCheckedForm';
import { useCodeStep } from './useCodeStep';

export const useSignInForm = () =>
  useCheckedForm({
    schema: signInInput,
    defaultValues: { email: '', password: '' },
    askBeforeLeaving: false,
    onSubmit: signInWithPassword,
  });

export function useCodeSignIn() {
  const { step, begin } = useCodeStep();
  const form = useCheckedForm({
    schema: contactInput,
    defaultValues: { contact: '' },
    askBeforeLeaving: false,
    onSubmit: ({ contact }) => begin(signInChallenge({ contact: contact.address })),
  });
  return { form, step };
}
