import { Banner, BrandMark, Button, Screen } from '../../../src/components';
import { FormField } from '../../../src/components/form';
import { useSignInForm } from '../../../src/hooks/account/useSignInForm';

export function SignInScreen() {
  const form = useSignInForm();
  return (
    <Screen title="Doorsill" footer={<Button label="Sign in" busy={form.busy} onPress={form.submit} />}>
      <BrandMark />
      <Banner tone="bad" message={form.problem} />
      <FormField form={form} name="email" label="Email" icon="mail-outline" inputMode="email" />
      <FormField form={form} name="password" label="Password" icon="lock-closed-outline" secureTextEntry />
    </Screen>
  );
}
