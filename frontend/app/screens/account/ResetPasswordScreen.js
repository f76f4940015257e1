import { EmptyState, Screen } from '../../../src/components';
import { useResetPassword } from '../../../src/hooks/account/usePasswords';
import { NewPasswordForm } from './NewPasswordForm';

export function ResetPasswordScreen({ route, navigation }) {
  const { form, linkEnded } = useResetPassword(route.params);

  return linkEnded ? (
    <Screen title="Password">
      <EmptyState
        icon="time-outline"
        tone="waiting"
        title="This link no longer works"
        message="A link works once, within an hour, and only the newest one does."
        action={{ label: 'Get a new link', onPress: () => navigation.replace('ForgotPassword') }}
      />
    </Screen>
  ) : (
    <NewPasswordForm form={form} />
  );
}
