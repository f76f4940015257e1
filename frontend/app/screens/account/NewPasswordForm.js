import { PasswordField } from './fields';
import { HeadedForm } from './HeadedForm';

const HEADING = {
  icon: 'lock-closed-outline',
  title: 'Choose a new password',
  text: 'Your other devices will ask you to sign in again.',
};

export const NewPasswordForm = ({ form, children }) => (
  <HeadedForm form={form} title="Password" heading={HEADING} submitLabel="Save password">
    {children}
    <PasswordField form={form} label="New password" isNew />
  </HeadedForm>
);
