import { CODE_DIGITS, CODE_MINUTES } from '@doorsill/domain/account/codes.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Text } from '../../../src/components';
import { CodeField } from '../../../src/components/form/CodeField';
import {
  secondFactorChallenge,
  useCodeEntry,
  useRecoveryForm,
} from '../../../src/hooks/account/useCodeEntry';
import { useCancelSignIn } from '../../../src/hooks/account/useSignOut';
import { Alternative } from './Alternative';
import { ChainedField } from './fields';
import { HeadedForm } from './HeadedForm';

const HEADINGS = {
  email: { icon: 'mail-unread-outline', title: 'Check your email' },
  sms: { icon: 'chatbubble-ellipses-outline', title: 'Check your texts' },
};

const headingFor = (sent) =>
  sent
    ? {
        ...HEADINGS[sent.channel],
        text: (
          <>
            Enter the {CODE_DIGITS}-digit code sent to{'\n'}
            <Text variant="strong">{sent.sentTo}</Text>
          </>
        ),
      }
    : {
        icon: 'shield-checkmark-outline',
        title: 'One more step',
        text: 'Your account asks for a code at sign-in.',
      };

function RecoveryStep({ challenge, onBack }) {
  const form = useRecoveryForm(challenge);
  const heading = {
    icon: 'key-outline',
    title: 'Use a recovery code',
    text: 'Enter one of the codes you saved when you turned on two-factor. Each works once.',
  };
  return (
    <HeadedForm form={form} title="Enter your code" heading={heading} submitLabel="Continue" onBack={onBack}>
      <ChainedField form={form} name="recoveryCode" label="Recovery code" icon="key-outline" autoFocus />
    </HeadedForm>
  );
}

export function CodeStep({ challenge, sent, onBack }) {
  const entry = useCodeEntry(challenge, sent);
  const [recovering, setRecovering] = useState(false);
  if (recovering) return <RecoveryStep challenge={challenge} onBack={() => setRecovering(false)} />;

  return (
    <HeadedForm
      form={{ busy: entry.busy, submit: entry.check }}
      title="Enter your code"
      heading={headingFor(entry.sent)}
      submitLabel="Continue"
      onBack={onBack}
    >
      <CodeField
        hint={`It works for ${CODE_MINUTES} minutes.`}
        value={entry.code}
        onChange={entry.type}
        error={entry.problem}
      />
      {entry.resendWait > 0 ? (
        <Text variant="caption" center figures style={styles.timer}>
          You can ask for a new code in 0:{String(entry.resendWait).padStart(2, '0')}
        </Text>
      ) : (
        <Button
          kind="plain"
          icon="refresh"
          label="Send a new code"
          busy={entry.sending}
          onPress={entry.resend}
        />
      )}
      {challenge.takesRecoveryCode && (
        <Alternative
          question="Can’t get a code?"
          label="Use a recovery code"
          onPress={() => setRecovering(true)}
        />
      )}
    </HeadedForm>
  );
}

export const SecondFactorScreen = () => (
  <CodeStep challenge={secondFactorChallenge} onBack={useCancelSignIn()} />
);

const styles = StyleSheet.create({ timer: { paddingVertical: 13 } });
