import { formatMoney } from '@doorsill/domain/money/format.js';
import { Text } from './Text';

export function Money({ cents, variant = 'strong', ...props }) {
  return (
    <Text variant={variant} figures {...props}>
      {formatMoney(cents)}
    </Text>
  );
}
