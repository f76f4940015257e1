import { creditLeftNote, settlementLines } from '@doorsill/domain/leases/deposit.js';
import { MOST_DEDUCTIONS } from '@doorsill/domain/schemas/leases.js';
import { StyleSheet } from 'react-native';
import { Button, Card, Divider, EmptyState, Fact, LinkButton, Screen, Text } from '../../../src/components';
import { AmountField, FormField } from '../../../src/components/form';
import { FormScreen } from '../../../src/components/form/FormScreen';
import { useGoBack } from '../../../src/components/shell/TopBar';
import { useSettlementForm } from '../../../src/hooks/leases/useSettlementForm';
import { leaseFormScreen } from './leaseFormScreen';
import { WhatHappensNext } from './WhatHappensNext';

const Deduction = ({ form, index, onRemove }) => (
  <Card>
    <FormField
      form={form}
      name={`deductions.${index}.label`}
      label={`Deduction ${index + 1}`}
      placeholder="Such as a broken window"
    />
    <FormField
      form={form}
      name={`deductions.${index}.amountCents`}
      as={AmountField}
      label={`Amount ${index + 1}`}
    />
    <LinkButton
      label="Remove"
      aria-label={`Remove deduction ${index + 1}`}
      icon="trash-outline"
      tone="bad"
      style={styles.remove}
      onPress={onRemove}
    />
  </Card>
);

const noteFor = (settlement) =>
  [
    settlement.returnedCents > 0 && 'You pay this to your tenant yourself.',
    creditLeftNote(settlement),
    'An itemized statement is filed in Documents.',
  ]
    .filter(Boolean)
    .join(' ');

const Outlook = ({ settlement }) => (
  <WhatHappensNext note={noteFor(settlement)}>
    {settlementLines(settlement).map(([label, cents], index) => (
      <Fact key={index} label={label} cents={cents} />
    ))}
    <Divider style={styles.divider} />
    <Fact total label="You return" cents={settlement.returnedCents} />
  </WhatHappensNext>
);

function SettleDepositForm({ bar, lease }) {
  const { form, deductions, settlement, obstacle } = useSettlementForm(lease);
  const goBack = useGoBack();
  if (obstacle)
    return (
      <Screen {...bar}>
        <EmptyState
          icon="shield-checkmark-outline"
          title="Nothing to settle right now"
          message={obstacle}
          action={{ label: 'Go back', kind: 'brand', onPress: goBack }}
        />
      </Screen>
    );

  return (
    <FormScreen {...bar} form={form} submit={{ label: 'Settle deposit' }}>
      <Text tone="soft">
        Anything unpaid comes out of the deposit first. List what else you keep. Local law says what you may
        deduct, and how soon the rest is due back.
      </Text>
      {deductions.rows.map(({ id }, index) => (
        <Deduction key={id} form={form} index={index} onRemove={() => deductions.remove(index)} />
      ))}
      {deductions.rows.length < MOST_DEDUCTIONS && (
        <Button kind="outline" icon="add" label="Add a deduction" onPress={deductions.add} />
      )}
      <FormField
        form={form}
        name="note"
        label="Note (optional)"
        placeholder="Such as check 1042, mailed today"
        hint="Say how the rest goes back. It is printed on the statement."
      />
      {settlement ? (
        <Outlook settlement={settlement} />
      ) : (
        <WhatHappensNext note="Give each deduction a reason and an amount to see what you return." />
      )}
    </FormScreen>
  );
}

export const SettleDepositScreen = leaseFormScreen('Settle the deposit', SettleDepositForm);

const styles = StyleSheet.create({
  divider: { marginVertical: 4 },
  remove: { alignSelf: 'flex-end', marginVertical: -10 },
});
