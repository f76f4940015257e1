import { LIMITS } from '@doorsill/domain/limits.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button, MoneyBlock, Row, RowCard, Section, Text } from '../../../src/components';
import { usePayoutAccount } from '../../../src/hooks/payments/usePayoutAccount';

const DONE = { icon: 'checkmark', tone: 'good', detail: 'Done' };

/** `to` is where a step is taken, once the steps that it needs are done. */
const stepsFor = ({ property, lease, hasTenant }, payoutStatus) => [
  {
    title: 'Add a property',
    detail: 'Its name, address and units.',
    icon: 'business-outline',
    done: Boolean(property),
    to: ['PropertyForm'],
  },
  {
    title: 'Set up a lease',
    detail: 'Choose a unit, the rent and its due day.',
    icon: 'document-text-outline',
    done: lease?.status === 'active',
    to: property && ['Property', { propertyId: property.id }],
  },
  {
    title: 'Invite your tenant',
    detail:
      lease?.inviteStatus === 'pending' ? 'Waiting for them to accept.' : 'They get a link by email or text.',
    icon: 'mail-outline',
    done: hasTenant,
    to: lease?.status === 'active' && ['Lease', { leaseId: lease.id }],
  },
  {
    title: 'Set up payouts',
    detail:
      payoutStatus === 'in_review'
        ? 'Your details are being checked.'
        : 'Say which bank account gets the rent.',
    icon: 'wallet-outline',
    done: payoutStatus === 'ready',
    to: ['Payouts'],
  },
];

function Welcome({ next }) {
  const { navigate } = useNavigation();
  return (
    <MoneyBlock>
      <Text variant="label">Welcome to Doorsill</Text>
      <Text variant="total">Get ready to collect rent</Text>
      <Text tone="soft">
        Your first {LIMITS.freeProperties} properties are free, and you always receive the full rent.
      </Text>
      <Button label={next.title} onPress={() => navigate(...next.to)} style={styles.next} />
    </MoneyBlock>
  );
}

export function Checklist({ setup }) {
  const { navigate } = useNavigation();
  const steps = stepsFor(setup, usePayoutAccount().data?.status);
  const left = steps.filter(({ done }) => !done);

  return (
    <>
      {!setup.lease && <Welcome next={left[0]} />}
      <Section label={`Getting started · ${steps.length - left.length} of ${steps.length} done`}>
        <RowCard>
          {steps.map(({ done, to, ...row }) => (
            <Row
              key={row.title}
              {...row}
              {...(done ? DONE : to ? { onPress: () => navigate(...to) } : { tone: 'soft' })}
            />
          ))}
        </RowCard>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ next: { marginTop: 10 } });
