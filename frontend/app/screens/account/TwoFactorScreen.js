import { contactOf, maskAddress } from '@doorsill/domain/account/addresses.js';
import { Button, Fact, RadioRow, Row, RowCard, Screen, Section } from '../../../src/components';
import { useTwoFactor } from '../../../src/hooks/account/useTwoFactor';
import { useProfile } from '../../../src/hooks/useSession';
import { CodeStep } from './CodeStep';
import { Heading } from './Heading';
import { RecoveryCodes } from './RecoveryCodes';

const FRAME = { title: 'Two-factor sign-in', offlineNote: 'Changing this needs a connection.' };

const CHANNELS = {
  email: { title: 'Email', icon: 'mail-outline' },
  sms: { title: 'Text message', icon: 'chatbubble-outline' },
};

function NeedsPassword({ profile, navigate }) {
  const [label, screen] = profile.email ? ['Set a password', 'ForgotPassword'] : ['Add an email', 'Email'];
  return (
    <Screen {...FRAME} footer={<Button label={label} onPress={() => navigate(screen)} />}>
      <Heading icon="shield-outline" title="A password comes first">
        You sign in with a code alone. Add {profile.email ? 'a password' : 'an email and a password'}, and you
        can have Doorsill ask for both.
      </Heading>
    </Screen>
  );
}

function TurnedOff({ profile, navigate, channel, setChannel, turnOn, turningOn }) {
  const choice = (name) => (
    <RadioRow
      {...CHANNELS[name]}
      detail={maskAddress(contactOf(profile, name))}
      chosen={channel === name}
      onPress={() => setChannel(name)}
    />
  );
  const addNumber = { label: 'Add a number', icon: 'add', onPress: () => navigate('Phone') };
  return (
    <Screen {...FRAME} footer={<Button label="Turn on two-factor" busy={turningOn} onPress={turnOn} />}>
      <Heading icon="shield-outline" title="Add a second lock">
        Signing in will take your password and a code, so a stolen password can’t reach your money.
      </Heading>
      <Section label="Send codes by" link={!profile.phone && addNumber}>
        <RowCard role="radiogroup" aria-label="Send codes by">
          {choice('email')}
          {Boolean(profile.phone) && choice('sms')}
        </RowCard>
      </Section>
    </Screen>
  );
}

function TurnedOn({ profile, turnOn, turningOn, turnOff, turningOff }) {
  return (
    <Screen
      {...FRAME}
      footer={<Button label="Turn off two-factor" kind="danger" busy={turningOff} onPress={turnOff} />}
    >
      <Heading icon="shield-checkmark" tone="good" title="Two-factor is on">
        Each sign-in takes your password and a code.
      </Heading>
      <RowCard>
        <Fact label="Codes go to" value={maskAddress(contactOf(profile, profile.twoFactorChannel))} />
        <Fact label="Recovery codes left" value={profile.recoveryCodesLeft} />
      </RowCard>
      <RowCard>
        <Row
          icon="refresh"
          title="Get new recovery codes"
          detail="The old ones stop working, and your other devices ask for a code again"
          disabled={turningOn}
          onPress={turnOn}
        />
      </RowCard>
    </Screen>
  );
}

export function TwoFactorScreen({ navigation: { navigate } }) {
  const profile = useProfile();
  const { step, recoveryCodes, putCodesAway, ...controls } = useTwoFactor();
  if (recoveryCodes) return <RecoveryCodes codes={recoveryCodes} onDone={putCodesAway} />;
  if (step) return <CodeStep {...step} />;
  if (profile.twoFactorEnabled) return <TurnedOn profile={profile} {...controls} />;
  const Offer = profile.hasPassword ? TurnedOff : NeedsPassword;
  return <Offer profile={profile} navigate={navigate} {...controls} />;
}
