import { useWatch } from 'react-hook-form';
import { Banner, Text } from '../../../src/components';
import { AmountField, FieldPair, FormField, TileField } from '../../../src/components/form';

const KINDS = [
  { value: 'none', label: 'No fee', icon: 'remove-circle-outline', tone: 'soft' },
  { value: 'flat', label: 'Flat fee', icon: 'cash-outline' },
  { value: 'percent', label: 'Percent', icon: 'pie-chart-outline' },
];

const SIZES = {
  flat: { name: 'lateFee.amountCents', as: AmountField, label: 'Fee' },
  percent: {
    name: 'lateFee.basisPoints',
    label: 'Of unpaid rent',
    inputMode: 'decimal',
    placeholder: '0',
    trailing: <Text tone="soft">%</Text>,
  },
};

export function LateFeeFields({ form }) {
  const kind = useWatch({ control: form.control, name: 'lateFee.kind' });
  return (
    <>
      <FormField form={form} name="lateFee.kind" as={TileField} label="Late fee" options={KINDS} />
      {kind !== 'none' && (
        <>
          <FieldPair>
            <FormField key={kind} form={form} {...SIZES[kind]} />
            <FormField
              form={form}
              name="lateFee.graceDays"
              label="Grace days"
              inputMode="numeric"
              selectTextOnFocus
            />
          </FieldPair>
          <Banner
            tone="waiting"
            icon="information-circle-outline"
            title="Local law may limit late fees."
            message="Check the largest fee and the fewest grace days that your state and city allow."
          />
        </>
      )}
    </>
  );
}
