import { useCancelSignIn } from '../../../src/hooks/account/useSignOut';
import { useNewProfileForm } from '../../../src/hooks/account/useSignUp';
import { NameField, RoleField } from './fields';
import { HeadedForm } from './HeadedForm';

const HEADING = {
  title: 'One last step',
  text: 'You’re new here. Tell us who you are, and your account is ready.',
};

/** For a login that has no account yet: a first sign-in by code, or a sign-up that was cut off. */
export function NewProfileScreen() {
  const form = useNewProfileForm();
  return (
    <HeadedForm form={form} heading={HEADING} submitLabel="Create account" onBack={useCancelSignIn()}>
      <RoleField form={form} />
      <NameField form={form} />
    </HeadedForm>
  );
}
