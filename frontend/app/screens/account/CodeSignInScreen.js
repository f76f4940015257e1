import { useCodeSignIn } from '../../../src/hooks/account/useSignIn';
import { CodeStep } from './CodeStep';
import { EmailField } from './fields';
import { HeadedForm } from './HeadedForm';

const HEADING = {
  icon: 'keypad-outline',
  title: 'Sign in with a code',
  text: 'For accounts without a password. We’ll send a code to the number or email you signed up with.',
};

export function CodeSignInScreen() {
  const { form, step } = useCodeSignIn();
  if (step) return <CodeStep {...step} />;
  return (
    <HeadedForm form={form} heading={HEADING} submitLabel="Send me a code">
      <EmailField
        form={form}
        name="contact"
        label="Mobile number or email"
        icon="person-outline"
        autoComplete="username"
      />
    </HeadedForm>
  );
}
