import { signInInput } from '@doorsill/domain/schemas/account.js';
import { signInWithPassword } from '../../stores/account/signIn';
import { useCheckedForm } from '../useCheckedForm';

export const useSignInForm = () =>
  useCheckedForm({
    schema: signInInput,
    defaultValues: { email: '', password: '' },
    askBeforeLeaving: false,
    onSubmit: signInWithPassword,
  });
