import { ALL_PROPERTIES } from '@doorsill/domain/statements/statement.js';
import { FilterChips } from '../../../src/components';
import { usePropertyOptions } from '../../../src/hooks/documents/useRentalOptions';

/** Absent while there is nothing to choose between. */
export function PropertyFilter({ value, onChange }) {
  const { data: options = [] } = usePropertyOptions();
  if (options.length < 2 && !value) return null;
  return (
    <FilterChips
      label="Property"
      options={[{ value: undefined, label: ALL_PROPERTIES }, ...options]}
      value={value}
      onChange={onChange}
    />
  );
}
