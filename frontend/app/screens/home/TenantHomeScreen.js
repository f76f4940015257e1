import { EmptyState, Loaded, Money, MoneyBlock, Screen, Text } from '../../../src/components';
import { useCurrentLease } from '../../../src/hooks/useLease';

export function TenantHomeScreen() {
  return (
    <Screen tab title="Doorsill">
      <Loaded from={useCurrentLease()} what="your balance" block>
        {(lease) =>
          lease ? (
            <MoneyBlock>
              <Text variant="label">Balance due</Text>
              <Money variant="balance" cents={lease.balanceCents} />
            </MoneyBlock>
          ) : (
            <EmptyState icon="key-outline" title="No lease yet – ask your landlord for an invite." />
          )
        }
      </Loaded>
    </Screen>
  );
}
