import { emailAddress } from '@doorsill/domain/schemas/contact.js';
import { z } from 'zod/v3';
import { loadFirebase } from '../../services/firebase';
import { useCheckedForm } from '../useCheckedForm';

const schema = z.object({ email: emailAddress, password: z.string().min(1, 'Enter your password.') });

export const useSignInForm = () =>
  useCheckedForm({
    schema,
    defaultValues: { email: '', password: '' },
    askBeforeLeaving: false,
    onSubmit: async ({ email, password }) => (await loadFirebase()).login.withPassword(email, password),
  });
