import { useChangePasswordForm } from '../../../src/hooks/account/usePasswords';
import { PasswordField } from './fields';
import { ForgotLink } from './ForgotLink';
import { NewPasswordForm } from './NewPasswordForm';

export function ChangePasswordScreen() {
  const form = useChangePasswordForm();
  return (
    <NewPasswordForm form={form}>
      <PasswordField form={form} name="currentPassword" label="Current password" next="password" />
      <ForgotLink />
    </NewPasswordForm>
  );
}
