import { confirm } from '../../context/dialogs';
import { signOut } from '../../stores/session';
import { useTask } from '../useTask';

/** Ends a sign-in that has not got as far as the account. */
export const useCancelSignIn = () => useTask(signOut)[0];

export const useSignOut = () =>
  useTask(async () => {
    const sure = await confirm({
      title: 'Sign out?',
      message: 'What Doorsill saved on this device is erased. Your account and autopay carry on.',
      confirmLabel: 'Sign out',
      icon: 'log-out-outline',
    });
    if (sure) await signOut();
  });
