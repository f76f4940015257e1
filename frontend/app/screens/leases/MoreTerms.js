import { lateFeeSize } from '@doorsill/domain/leases/lateFees.js';
import { formatMoney } from '@doorsill/domain/money/format.js';
import { OUTSIDE_METHODS } from '@doorsill/domain/payments/recorded.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Row } from '../../../src/components';
import { AmountField, FormField, SelectField } from '../../../src/components/form';
import { SPACE } from '../../../src/config/theme';
import { LateFeeFields } from './LateFeeFields';

const FIELDS = ['depositCents', 'lateFee', 'openingBalanceCents'];

const NOT_YET = 'not_yet';
const WAYS_PAID = [
  { value: NOT_YET, label: 'Not yet, so bill it' },
  ...Object.entries(OUTSIDE_METHODS).map(([value, way]) => ({
    value,
    label: `Yes, by ${way.toLowerCase()}`,
  })),
];

const WayPaidField = ({ label, value, onChange }) => (
  <SelectField
    label={label}
    options={WAYS_PAID}
    value={value ?? NOT_YET}
    onChange={(way) => onChange(way === NOT_YET ? null : way)}
  />
);

const summaryOf = ({ depositCents, lateFee, openingBalanceCents }) =>
  [
    depositCents && `${formatMoney(depositCents)} deposit`,
    lateFee && `${lateFeeSize(lateFee)} late fee`,
    openingBalanceCents && `${formatMoney(openingBalanceCents)} owed`,
  ]
    .filter(Boolean)
    .join(' · ') || 'None set';

/** A row that unfolds into the terms that most leases do without. A mistake in one of them unfolds it. */
export function MoreTerms({ form, chosen }) {
  const [open, setOpen] = useState(false);
  if (!open && FIELDS.some((name) => form.formState.errors[name])) setOpen(true);

  return (
    <>
      <Row
        title="Deposit, late fee, opening balance"
        detail={summaryOf(chosen)}
        aria-expanded={open}
        accessory={<Icon name={open ? 'chevron-up' : 'chevron-down'} tone="soft" />}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <View style={styles.fields}>
          <FormField
            form={form}
            name="depositCents"
            as={AmountField}
            label="Security deposit"
            hint="Shown as held, never counted as rent, and settled at the end."
          />
          {Boolean(chosen.depositCents) && (
            <FormField form={form} name="depositPaidBy" as={WayPaidField} label="Deposit already paid?" />
          )}
          <LateFeeFields form={form} />
          <FormField
            form={form}
            name="openingBalanceCents"
            as={AmountField}
            label="Opening balance"
            hint="What your tenant already owes you. It is due today."
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACE.gap, paddingBottom: SPACE.margin } });
