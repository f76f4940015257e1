import { LinkButton } from '../../../src/components';
import { FormField } from '../../../src/components/form';
import { FormScreen } from '../../../src/components/form/FormScreen';
import { useJoinForm } from '../../../src/hooks/leases/useJoinForm';
import { Heading } from '../account/Heading';

export function JoinLeaseScreen() {
  const { form, paste } = useJoinForm();
  return (
    <FormScreen title="Join a lease" form={form} submit={{ label: 'See the invite' }}>
      <Heading icon="key-outline" title="Enter your invite code">
        It’s in the email or text from your landlord. You’ll see the terms before you accept.
      </Heading>
      <FormField
        form={form}
        name="code"
        label="Invite code or link"
        placeholder="XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        trailing={<LinkButton label="Paste" onPress={paste} />}
      />
    </FormScreen>
  );
}
