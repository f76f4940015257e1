import { formatInviteCode, readInviteCode } from '@doorsill/domain/invites/code.js';
import { invalidField } from '@doorsill/domain/refusal.js';
import { inviteCodeInput } from '@doorsill/domain/schemas/invites.js';
import { useNavigation } from '@react-navigation/native';
import { getStringAsync } from 'expo-clipboard';
import { previewInvite } from '../../stores/leases/commands';
import { useCheckedForm } from '../useCheckedForm';

export function useJoinForm() {
  const navigation = useNavigation();
  const form = useCheckedForm({
    schema: inviteCodeInput,
    defaultValues: { code: '' },
    askBeforeLeaving: false,
    async onSubmit({ code }) {
      // Asked here too, so that a mistyped code is refused where it can be corrected.
      await previewInvite(code).catch((error) => {
        throw error.reason === 'invite_invalid' ? invalidField('code', error.message) : error;
      });
      navigation.navigate('Invite', { code });
    },
  });

  async function paste() {
    const code = readInviteCode(await getStringAsync().catch(() => ''));
    if (code) form.setValue('code', formatInviteCode(code), { shouldValidate: true });
    else form.setError('code', { message: 'Copy your invite’s code or link first.' });
  }
  return { form, paste };
}
