import { Banner, Button, Screen } from '../../../src/components';
import { useCancelSignIn } from '../../../src/hooks/account/useSignOut';
import { useNewProfileForm } from '../../../src/hooks/account/useSignUp';
import { NameField, RoleField } from './fields';
import { Heading } from './Heading';

/** For a login that has no account yet: a first sign-in by code, or a sign-up that was cut off. */
export function NewProfileScreen() {
  const form = useNewProfileForm();
  return (
    <Screen
      title="Doorsill"
      onBack={useCancelSignIn()}
      offlineNote="Creating an account needs a connection."
      footer={<Button label="Create account" busy={form.busy} onPress={form.submit} />}
    >
      <Heading title="One last step">Tell us who you are, and your account is ready.</Heading>
      <Banner tone="bad" message={form.problem} />
      <RoleField form={form} />
      <NameField form={form} />
    </Screen>
  );
}
