import { createAccountInput, phoneSignUpInput, signUpInput } from '@doorsill/domain/schemas/account.js';
import { useState } from 'react';
import { signInChallenge } from '../../stores/account/challenges';
import { createProfile, signUpWithPassword } from '../../stores/account/signIn';
import { useCheckedForm } from '../useCheckedForm';
import { useCodeStep } from './useCodeStep';

const SCHEMAS = { password: signUpInput, phone: phoneSignUpInput, invite: createAccountInput };

/** `way` is `password`, or a code: to a `phone`, or to where the `invite` went. */
export function useSignUp({ inviteCode, role = inviteCode ? 'tenant' : null } = {}) {
  const [way, setWay] = useState('password');
  const { step, begin } = useCodeStep();

  function onSubmit(values) {
    if (way === 'password') return signUpWithPassword(values);
    return begin(signInChallenge(way === 'invite' ? { inviteCode } : { contact: values.phone }, values));
  }

  const form = useCheckedForm({
    schema: SCHEMAS[way],
    defaultValues: { role, displayName: '', email: '', password: '', phone: '' },
    onSubmit,
  });
  const codeWay = inviteCode ? 'invite' : 'phone';
  const otherWay = way === 'password' ? codeWay : 'password';

  function switchWay() {
    form.clearErrors();
    setWay(otherWay);
  }
  return { form, step, way, otherWay, switchWay };
}

export const useNewProfileForm = () =>
  useCheckedForm({
    schema: createAccountInput,
    defaultValues: { role: null, displayName: '' },
    askBeforeLeaving: false,
    onSubmit: createProfile,
  });
