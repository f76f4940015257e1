import { Button } from '../../../src/components';
import { useSignOut } from '../../../src/hooks/account/useSignOut';

export function SignOutButton() {
  const [signOut, busy] = useSignOut();
  return <Button label="Sign out" kind="danger" icon="log-out-outline" busy={busy} onPress={signOut} />;
}
