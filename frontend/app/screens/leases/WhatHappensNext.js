import { MoneyBlock, Text } from '../../../src/components';

export const WhatHappensNext = ({ note, children }) => (
  <MoneyBlock>
    <Text variant="label" role="heading" aria-level={2}>
      What happens next
    </Text>
    {children}
    <Text variant="caption">{note}</Text>
  </MoneyBlock>
);
