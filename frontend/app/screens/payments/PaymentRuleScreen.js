import { formatMoney } from '@doorsill/domain/money/format.js';
import { Banner, RadioRow, RowCard, Text } from '../../../src/components';
import { FieldFrame, FormField } from '../../../src/components/form';
import { FormScreen } from '../../../src/components/form/FormScreen';
import { useRuleForm } from '../../../src/hooks/payments/useRuleForm';
import { leaseFormScreen } from '../leases/leaseFormScreen';

const MODES = {
  any: { icon: 'card-outline', title: 'Any amount', detail: 'In full, in parts or ahead' },
  full_only: {
    icon: 'checkmark-done-outline',
    title: 'Full payments only',
    detail: 'One payment must cover all that is due. Autopay won’t pay a part or a share',
  },
  paused: {
    icon: 'pause-circle-outline',
    tone: 'waiting',
    title: 'Paused',
    detail: 'No payments in the app, and no autopay. Rent is still billed',
  },
};

const ModeField = ({ label, value, onChange }) => (
  <FieldFrame label={label}>
    <RowCard role="radiogroup" aria-label={label}>
      {Object.entries(MODES).map(([mode, look]) => (
        <RadioRow key={mode} {...look} chosen={mode === value} onPress={() => onChange(mode)} />
      ))}
    </RowCard>
  </FieldFrame>
);

function PaymentRuleForm({ bar, lease }) {
  const form = useRuleForm(lease);
  const isLimited = form.values.mode !== 'any';
  return (
    <FormScreen
      {...bar}
      form={form}
      submit={{ label: 'Save', ...(!form.formState.isDirty && { disabled: true }) }}
    >
      <FormField form={form} name="mode" as={ModeField} label="Online payments" />
      {isLimited && (
        <FormField
          form={form}
          name="reason"
          label="Reason"
          placeholder="Why, and how to pay you instead"
          hint="Every tenant on the lease sees this."
          multiline
        />
      )}
      {isLimited && lease.inFlightCents > 0 && (
        <Banner
          tone="underWay"
          title={`${formatMoney(lease.inFlightCents)} is already on its way.`}
          message="This won’t stop it. You can refund it once it arrives."
        />
      )}
      <Text variant="caption">
        In some places, taking part of the rent cancels a notice to pay or leave. Check your local law.
      </Text>
    </FormScreen>
  );
}

export const PaymentRuleScreen = leaseFormScreen('Payment controls', PaymentRuleForm);
