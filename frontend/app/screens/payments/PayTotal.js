import { describeRate } from '@doorsill/domain/money/fees.js';
import { formatMoney } from '@doorsill/domain/money/format.js';
import { StyleSheet } from 'react-native';
import { Divider, Fact, MoneyBlock, Text } from '../../../src/components';
import { METHOD_KINDS } from '../../../src/config/methodKinds';
import { useOnline } from '../../../src/hooks/useOnline';

function whyUnknown({ amount, method, fees }, online) {
  if (!online) return 'The exact fee shows once you’re back online.';
  if (amount.cents === null) return 'Enter an amount to see the exact fee.';
  if (!method) return 'Add a method to see your total.';
  return fees.error ? 'You can confirm once the exact fee shows.' : 'Getting the exact fee…';
}

function Figures({ quote, kind }) {
  const { allocations, creditCents, amountCents, fees, schedule } = quote;
  return (
    <>
      {allocations.map(({ invoiceId, label, cents, stillOwedCents }) => (
        <Fact key={invoiceId} label={stillOwedCents > 0 ? `Part of ${label}` : label} cents={cents} />
      ))}
      {creditCents > 0 && <Fact label="Credit, paid ahead" cents={creditCents} />}
      <Fact label={`${METHOD_KINDS[kind].feeName} (${describeRate(schedule[kind])})`} cents={fees[kind]} />
      <Divider style={styles.divider} />
      <Fact total label="Total" cents={amountCents + fees[kind]} />
      <Text variant="caption">Your landlord receives the full {formatMoney(amountCents)}.</Text>
    </>
  );
}

/** Only the server's figures are ever shown. Until they come, the block says what it is waiting for. */
export function PayTotal({ form }) {
  const online = useOnline();
  const { amount, method, fees } = form;
  return (
    <MoneyBlock testID="pay-total" aria-live="polite">
      {fees.quote && method ? (
        <Figures quote={fees.quote} kind={method.kind} />
      ) : (
        <>
          <Fact label="Amount" value={amount.cents === null ? '—' : formatMoney(amount.cents)} />
          <Fact label="Fee" value="—" />
          <Divider style={styles.divider} />
          <Fact total label="Total" value="—" />
          <Text variant="caption">{whyUnknown(form, online)}</Text>
        </>
      )}
    </MoneyBlock>
  );
}

const styles = StyleSheet.create({ divider: { marginVertical: 4 } });
