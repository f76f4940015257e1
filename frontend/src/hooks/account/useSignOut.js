import { counted } from '@doorsill/domain/words.js';
import { confirm } from '../../context/dialogs';
import { leaveDevice } from '../../stores/account/signIn';
import { cancelSignIn } from '../../stores/session';
import { useUnsentCount } from '../outbox/useOutbox';
import { useTask } from '../useTask';

const QUESTION = {
  title: 'Sign out?',
  message: 'What Doorsill saved on this device is erased. Your account and any autopay carry on.',
  confirmLabel: 'Sign out',
  icon: 'log-out-outline',
};

const warningAbout = (unsent) => ({
  title: `${counted(unsent, 'item hasn’t', 'items haven’t')} been sent`,
  message: 'Signing out erases the messages, requests and uploads that are still waiting on this device.',
  confirmLabel: 'Sign out and erase',
  cancelLabel: 'Stay signed in',
  destructive: true,
});

/** Ends a sign-in that has not got as far as the account. */
export const useCancelSignIn = () => useTask(cancelSignIn)[0];

/** `ask` puts the question where the app's own dialog cannot be seen. */
export function useSignOut(ask = confirm) {
  const unsent = useUnsentCount();
  return useTask(async () => {
    if (await ask(unsent > 0 ? warningAbout(unsent) : QUESTION)) await leaveDevice();
  });
}
