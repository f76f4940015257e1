import { formatDate } from '@doorsill/domain/calendar/format.js';
import { inviteDeadline } from '@doorsill/domain/invites/wording.js';
import { sumOf } from '@doorsill/domain/money/arithmetic.js';
import { ordinalDay, placeOf } from '@doorsill/domain/words.js';
import { useNavigation } from '@react-navigation/native';
import {
  Avatar,
  Banner,
  Button,
  EmptyState,
  Fact,
  Loaded,
  Money,
  MoneyBlock,
  Row,
  RowCard,
  Screen,
  Section,
  Text,
} from '../../../src/components';
import { useGoBack } from '../../../src/components/shell/TopBar';
import { PROPERTY_TYPES } from '../../../src/config/propertyTypes';
import { useInvitation } from '../../../src/hooks/leases/useInvitation';
import { useOnline } from '../../../src/hooks/useOnline';
import { useProfile, useSessionPhase } from '../../../src/hooks/useSession';
import { Alternative } from '../account/Alternative';
import { TermFacts } from './TermFacts';

function FirstInvoices({ invoices }) {
  if (invoices.length === 0) return null;
  return (
    <Section label="Your balance will start with">
      <RowCard>
        {invoices.map(({ label, dueDate, amountCents }) => (
          <Row
            key={`${label} ${dueDate}`}
            icon="receipt-outline"
            title={label}
            detail={`Due ${formatDate(dueDate, 'medium')}`}
            trailing={<Money cents={amountCents} />}
          />
        ))}
        {invoices.length > 1 && (
          <Fact total label="Total" cents={sumOf(invoices, ({ amountCents }) => amountCents)} />
        )}
      </RowCard>
    </Section>
  );
}

const Offer = ({ offer }) => (
  <>
    <RowCard>
      <Row
        leading={<Avatar name={offer.landlordName} />}
        title={offer.landlordName}
        detail="Invited you to pay rent with Doorsill"
      />
      <Row icon={PROPERTY_TYPES[offer.propertyType].icon} title={placeOf(offer)} detail={offer.addressText} />
    </RowCard>
    <MoneyBlock>
      <Text variant="label">Monthly rent</Text>
      <Money variant="balance" cents={offer.rentCents} />
      <Text variant="caption">Due on the {ordinalDay(offer.dueDay)} of each month</Text>
    </MoneyBlock>
    <TermFacts {...offer}>
      {Boolean(offer.depositCents) && <Fact label="Security deposit" cents={offer.depositCents} />}
    </TermFacts>
    <FirstInvoices invoices={offer.invoices} />
    <Text variant="caption" center>
      {inviteDeadline(offer.expiresAt, offer.timeZone)}
    </Text>
  </>
);

function Answer({ code, preview, accept, accepting, problem }) {
  const { navigate } = useNavigation();
  const goBack = useGoBack();
  const phase = useSessionPhase();
  const profile = useProfile();
  const online = useOnline();

  if (phase === 'signedOut')
    return (
      <>
        <Button
          label="Create an account to accept"
          onPress={() => navigate('SignUp', { role: 'tenant', inviteCode: code })}
        />
        <Alternative question="Have an account?" label="Sign in" onPress={() => navigate('SignIn')} />
      </>
    );
  if (phase !== 'signedIn') return <Button label="Finish signing in to accept" onPress={goBack} />;
  if (preview.data.isOwn)
    return <Banner title="This is your own lease." message="Your tenant sees this page, and accepts it." />;
  return (
    <>
      <Banner tone="bad" message={problem} />
      <Button label="Accept invite" busy={accepting} disabled={!online} onPress={accept} />
      <Text variant="caption" center>
        You join as {profile.displayName}. Nothing is charged now.
      </Text>
    </>
  );
}

function Invitation({ code }) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const phase = useSessionPhase();
  const invitation = useInvitation(code);
  const { preview, invalid } = invitation;
  const onward =
    phase === 'signedOut'
      ? { label: 'Sign in', onPress: () => navigation.popTo('SignIn') }
      : { label: 'Continue', onPress: goBack };

  return (
    <Screen
      title="Your invite"
      offlineNote="Accepting needs a connection."
      footer={preview.data && !invalid && <Answer {...invitation} />}
    >
      {invalid ? (
        <EmptyState
          icon="mail-open-outline"
          tone="waiting"
          title={invalid.message}
          message="If you accepted it already, the lease is in your account. Otherwise ask your landlord for a new invite."
          action={{ ...onward, kind: 'brand' }}
        />
      ) : (
        <Loaded from={preview} what="this invite" block>
          {(offer) => <Offer offer={offer} />}
        </Loaded>
      )}
    </Screen>
  );
}

/** A second link opens in the same screen, so each code gets a state of its own. */
export const InviteScreen = ({ route }) => <Invitation key={route.params.code} code={route.params.code} />;
