import {
  Button,
  Chip,
  Loaded,
  MoneyBlock,
  Row,
  RowCard,
  Screen,
  Section,
  Spread,
  Text,
} from '../../../src/components';
import { usePayoutAccount, usePayoutSetup } from '../../../src/hooks/payments/usePayoutAccount';
import { useOnline } from '../../../src/hooks/useOnline';
import { PAYOUT_STATES } from './payoutStates';

const HOW_IT_WORKS = [
  ['cash-outline', 'You receive the full rent', 'Tenants pay the processing fee on top, and see it first.'],
  ['time-outline', 'Cards clear the same day', 'Bank transfers take up to 5 business days.'],
  [
    'lock-closed-outline',
    'Your bank details stay private',
    'The payment processor holds them. Doorsill and your tenants never see them.',
  ],
];

function PayoutState({ state }) {
  return (
    <>
      <MoneyBlock aria-live="polite">
        <Spread>
          <Text variant="label">Payout account</Text>
          <Chip {...state.chip} />
        </Spread>
        <Text variant="total" role="heading" aria-level={2}>
          {state.title}
        </Text>
        <Text tone="soft">{state.message}</Text>
      </MoneyBlock>
      <Section label="How you’re paid">
        <RowCard>
          {HOW_IT_WORKS.map(([icon, title, detail]) => (
            <Row key={icon} icon={icon} title={title} detail={detail} />
          ))}
        </RowCard>
      </Section>
    </>
  );
}

export function PayoutsScreen() {
  const account = usePayoutAccount();
  const [setUp, busy] = usePayoutSetup();
  const online = useOnline();
  const state = account.data && PAYOUT_STATES[account.data.status];
  return (
    <Screen
      title="Payouts"
      offlineNote="Changing payouts needs a connection."
      footer={state && <Button {...state.action} disabled={!online} busy={busy} onPress={setUp} />}
    >
      <Loaded from={account} what="your payouts" block rows={3}>
        {() => <PayoutState state={state} />}
      </Loaded>
    </Screen>
  );
}
