import { formatMoney } from '@doorsill/domain/money/format.js';
import { StyleSheet } from 'react-native';
import { Chip, Touchable } from '../../../src/components';
import { AmountField } from '../../../src/components/form';

function hintFor({ cents, owedCents }, { payableCents }) {
  if (cents === null)
    return owedCents === null ? 'Nothing is left to pay. What you pay now becomes credit.' : null;
  return cents < payableCents ? `${formatMoney(payableCents - cents)} will still be left to pay.` : null;
}

export function PayAmount({ amount, lease, sending }) {
  const { shortcut } = amount;
  const isTaken = shortcut?.cents === amount.cents;
  const chip = shortcut && (
    <Touchable
      label={`${shortcut.label}, ${formatMoney(shortcut.cents)}`}
      disabled={sending}
      onPress={amount.takeShortcut}
      style={styles.shortcut}
    >
      <Chip label={shortcut.label} icon={isTaken ? 'checkmark' : 'arrow-back'} />
    </Touchable>
  );

  return (
    <AmountField
      large
      label="Amount"
      enterKeyHint="done"
      value={amount.text}
      onChange={amount.change}
      readOnly={sending}
      error={amount.problem}
      hint={hintFor(amount, lease)}
      trailing={chip}
    />
  );
}

const styles = StyleSheet.create({ shortcut: { justifyContent: 'center', maxWidth: '42%' } });
