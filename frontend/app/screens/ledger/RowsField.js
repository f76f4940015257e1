import { RadioRow, RowCard } from '../../../src/components';
import { FieldFrame } from '../../../src/components/form';

/** One of `options`, each a `value` with the props of its row. */
export const RowsField = ({ label, error, options, value, onChange }) => (
  <FieldFrame label={label} error={error}>
    <RowCard role="radiogroup" aria-label={label}>
      {options.map(({ value: option, ...row }) => (
        <RadioRow key={String(option)} {...row} chosen={option === value} onPress={() => onChange(option)} />
      ))}
    </RowCard>
  </FieldFrame>
);
