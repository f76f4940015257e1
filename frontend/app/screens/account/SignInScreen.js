import { Row, RowCard } from '../../../src/components';
import { useSignInForm } from '../../../src/hooks/account/useSignIn';
import { Alternative } from './Alternative';
import { EmailField, PasswordField } from './fields';
import { ForgotLink } from './ForgotLink';
import { FormScreen } from './FormScreen';

const HEADING = { title: 'Welcome back', text: 'Pay or collect rent, with the fee shown first.' };

export function SignInScreen({ navigation: { navigate, canGoBack } }) {
  const form = useSignInForm();
  return (
    <FormScreen
      form={form}
      heading={HEADING}
      submitLabel="Sign in"
      onBack={canGoBack() ? undefined : null}
      beneath={
        <Alternative
          question="New to Doorsill?"
          label="Create an account"
          onPress={() => navigate('SignUp')}
        />
      }
    >
      <EmailField form={form} next="password" />
      <PasswordField form={form} />
      <ForgotLink />
      <RowCard>
        <Row
          icon="keypad-outline"
          title="Use a one-time code"
          detail="If you signed up without a password"
          onPress={() => navigate('CodeSignIn')}
        />
        <Row
          icon="enter-outline"
          title="I have an invite"
          detail="Enter the code from your landlord"
          onPress={() => navigate('JoinLease')}
        />
      </RowCard>
    </FormScreen>
  );
}
