import { deleteAccountInput } from '@doorsill/domain/schemas/account.js';
import { useIsFocused } from '@react-navigation/native';
import { toast } from '../../context/toast';
import { cancelDeletion, deleteAccount, reviewDeletion } from '../../stores/account/profile';
import { useAnswer } from '../useAnswer';
import { useCheckedForm } from '../useCheckedForm';
import { useTask } from '../useTask';
import { useFinish } from './useFinish';

export function useDeletion() {
  const looseEnds = useAnswer(useIsFocused() ? reviewDeletion : null);
  const form = useCheckedForm({
    schema: deleteAccountInput,
    defaultValues: { confirmation: '' },
    askBeforeLeaving: false,
    async onSubmit(input) {
      if (await deleteAccount(input)) toast('Your account has been deleted.');
    },
  });
  return { looseEnds, form };
}

export function useKeepAccount() {
  const finish = useFinish();
  return useTask(() => cancelDeletion().then(() => finish('Your account stays.')));
}
