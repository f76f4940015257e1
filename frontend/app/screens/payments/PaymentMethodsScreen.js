import { methodProblem, recentDecline } from '@doorsill/domain/payments/methods.js';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  Button,
  Chip,
  EmptyState,
  Icon,
  Loaded,
  Row,
  RowCard,
  Screen,
} from '../../../src/components';
import { METHOD_KINDS } from '../../../src/config/methodKinds';
import { useMethodMenu } from '../../../src/hooks/payments/useMethodMenu';
import { useAddMethod, useMethods } from '../../../src/hooks/payments/useMethods';
import { useToday } from '../../../src/hooks/useClock';
import { useOnline } from '../../../src/hooks/useOnline';
import { DeclineChip, ProblemChip } from './MethodChoice';

const FUNDING = { debit: 'Debit card', credit: 'Credit card' };

function describe({ kind, funding, expiresMonth }) {
  if (kind === 'bank') return METHOD_KINDS.bank.name;
  return `${FUNDING[funding] ?? METHOD_KINDS.card.name} · valid to ${expiresMonth.slice(5)}/${expiresMonth.slice(2, 4)}`;
}

function MethodList({ methods }) {
  const menu = useMethodMenu();
  const today = useToday();
  const online = useOnline();

  function rowFor(method) {
    const problem = methodProblem(method, today);
    const decline = !problem && recentDecline(method, today);
    const chips = [
      decline && <DeclineChip key="decline" label={decline} />,
      problem && <ProblemChip key="problem" problem={problem} />,
      !problem && method.id === menu.defaultMethodId && <Chip key="default" label="Default" icon="star" />,
      menu.paysAutopay(method) && <Chip key="autopay" label="Autopay" tone="good" icon="repeat" />,
    ].filter(Boolean);
    const editing = {
      accessory: <Icon name="ellipsis-horizontal" tone="soft" />,
      accessibilityHint: 'Shows what you can do with it',
      onPress: () => menu.open(method),
    };
    return (
      <Row
        key={method.id}
        icon={METHOD_KINDS[method.kind].icon}
        title={method.label}
        detail={describe(method)}
        {...(online && editing)}
      >
        {chips.length > 0 && <View style={styles.chips}>{chips}</View>}
      </Row>
    );
  }

  return (
    <>
      <RowCard aria-busy={menu.busy}>{methods.map(rowFor)}</RowCard>
      <Banner
        icon="lock-closed-outline"
        title="Your numbers stay with the payment processor."
        message="Doorsill never sees them. It keeps only what you see here, and your landlord sees none of it."
      />
    </>
  );
}

export function PaymentMethodsScreen() {
  const result = useMethods();
  const [add, adding] = useAddMethod();
  const online = useOnline();
  return (
    <Screen
      title="Payment methods"
      offlineNote="Changing them needs a connection."
      footer={
        <Button label="Add a payment method" icon="add" disabled={!online} busy={adding} onPress={add} />
      }
    >
      <Loaded from={result} what="your payment methods" rows={2}>
        {(methods) =>
          methods.length > 0 ? (
            <MethodList methods={methods} />
          ) : (
            <EmptyState
              icon="wallet-outline"
              title="No payment methods yet"
              message="Add a bank account or a card, and paying rent takes two taps. You always see the fee first."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 4 } });
