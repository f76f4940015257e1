import { Banner, Button, Screen } from '../../../src/components';
import { useSignInForm } from '../../../src/hooks/account/useSignInForm';
import { Alternative } from './Alternative';
import { EmailField, PasswordField } from './fields';
import { Heading } from './Heading';

export function SignInScreen({ navigation }) {
  const form = useSignInForm();
  return (
    <Screen
      title="Doorsill"
      onBack={navigation.canGoBack() ? undefined : null}
      offlineNote="Signing in needs a connection."
      footer={
        <>
          <Button label="Sign in" busy={form.busy} onPress={form.submit} />
          <Alternative
            question="New to Doorsill?"
            label="Create an account"
            onPress={() => navigation.navigate('SignUp')}
          />
        </>
      }
    >
      <Heading title="Welcome back">Pay or collect rent, with the exact fee shown first.</Heading>
      <Banner tone="bad" message={form.problem} />
      <EmailField form={form} next="password" />
      <PasswordField form={form} />
    </Screen>
  );
}
