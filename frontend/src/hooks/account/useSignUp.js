import { createAccountInput, signUpInput } from '@doorsill/domain/schemas/account.js';
import { createProfile, signUpWithPassword } from '../../stores/account/signIn';
import { useCheckedForm } from '../useCheckedForm';

export const useSignUpForm = (role) =>
  useCheckedForm({
    schema: signUpInput,
    defaultValues: { role: role ?? null, displayName: '', email: '', password: '' },
    onSubmit: signUpWithPassword,
  });

export const useNewProfileForm = () =>
  useCheckedForm({
    schema: createAccountInput,
    defaultValues: { role: null, displayName: '' },
    askBeforeLeaving: false,
    onSubmit: createProfile,
  });
