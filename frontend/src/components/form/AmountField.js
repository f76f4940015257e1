import { formatMoney } from '@doorsill/domain/money/format.js';
import { parseAmount } from '@doorsill/domain/money/parseAmount.js';
import { TextField } from './TextField';

/** Its value is the typed text. Once left, a clear amount is shown the way it was understood. */
export function AmountField({ value, onChange, onBlur, ...field }) {
  function tidy() {
    const cents = parseAmount(value);
    if (cents !== null && formatMoney(cents) !== value) onChange(formatMoney(cents));
    onBlur?.();
  }
  return (
    <TextField
      inputMode="decimal"
      placeholder="$0.00"
      selectTextOnFocus
      value={value}
      onChange={onChange}
      onBlur={tidy}
      {...field}
    />
  );
}
