import { Banner, Button, Screen } from '../../../src/components';
import { useSignUpForm } from '../../../src/hooks/account/useSignUp';
import { Alternative } from './Alternative';
import { EmailField, NameField, PasswordField, RoleField } from './fields';
import { Heading } from './Heading';

export function SignUpScreen({ route, navigation }) {
  const { inviteCode, role = inviteCode && 'tenant' } = route.params ?? {};
  const form = useSignUpForm(role);
  return (
    <Screen
      title="Doorsill"
      offlineNote="Creating an account needs a connection."
      footer={
        <>
          <Button label="Create account" busy={form.busy} onPress={form.submit} />
          <Alternative
            question="Have an account?"
            label="Sign in"
            onPress={() => navigation.popTo('SignIn')}
          />
        </>
      }
    >
      <Heading title="Create your account">It’s free, and takes a minute.</Heading>
      <Banner tone="bad" message={form.problem} />
      {!inviteCode && <RoleField form={form} />}
      <NameField form={form} next="email" />
      <EmailField form={form} next="password" />
      <PasswordField form={form} isNew />
    </Screen>
  );
}
