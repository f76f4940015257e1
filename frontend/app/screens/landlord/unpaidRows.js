import { formatDate } from '@doorsill/domain/calendar/format.js';
import { oldestUncovered, unpaidCents } from '@doorsill/domain/ledger/invoices.js';
import { lateCents } from '@doorsill/domain/ledger/lateCents.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Chip, Money, Row, StandingChip, Text } from '../../../src/components';
import { PROPERTY_TYPES } from '../../../src/config/propertyTypes';
import { SIZE, SPACE } from '../../../src/config/theme';
import { useToday } from '../../../src/hooks/useClock';
import { useLease } from '../../../src/hooks/useLease';
import { RemindButton } from '../notices/RemindButton';
import { tenantsOf } from '../properties/LeaseRow';

function UnpaidRow({ lease, when, charge, cents, chip, tone }) {
  const { navigate } = useNavigation();
  const who = lease.status === 'ended' ? `${tenantsOf(lease)} (lease ended)` : tenantsOf(lease);
  return (
    <Row
      icon={PROPERTY_TYPES[lease.propertyType].icon}
      tone={tone}
      title={`${lease.propertyName} · ${lease.unitLabel}`}
      detail={`${who} · ${when}`}
      trailing={
        <>
          <Money cents={cents} />
          {chip}
        </>
      }
      onPress={() => navigate('Lease', { leaseId: lease.id })}
    >
      {Boolean(charge) && <Text variant="caption">{charge}</Text>}
    </Row>
  );
}

export function LateRow({ lease }) {
  const today = useToday(lease.timeZone);
  return (
    <View>
      <UnpaidRow
        lease={lease}
        tone="bad"
        when={`due ${formatDate(oldestUncovered(lease).dueDate)}`}
        cents={lateCents(lease, today)}
        chip={<StandingChip lease={lease} />}
      />
      {lease.tenantIds.length > 0 && <RemindButton lease={lease} style={styles.remind} />}
    </View>
  );
}

export function SentRow({ lease }) {
  return (
    <UnpaidRow
      lease={lease}
      tone="underWay"
      when={`sent ${formatDate(lease.inFlight[0].asOf)}`}
      cents={lease.inFlightCents}
      chip={<Chip label="On its way" tone="underWay" icon="sync" />}
    />
  );
}

export function InvoiceRow({ invoice }) {
  const lease = useLease(invoice.leaseId).data;
  const due = formatDate(invoice.dueDate);
  const cents = unpaidCents(invoice);
  if (!lease) {
    return (
      <Row
        icon="receipt-outline"
        title={invoice.label}
        detail={`Due ${due}`}
        trailing={<Money cents={cents} />}
      />
    );
  }
  const openInvoices = lease.openInvoices.filter(({ id }) => id === invoice.id);
  return (
    <UnpaidRow
      lease={lease}
      when={`due ${due}`}
      charge={invoice.label}
      cents={cents}
      chip={<StandingChip lease={{ ...lease, openInvoices }} />}
    />
  );
}

const styles = StyleSheet.create({
  remind: { alignSelf: 'flex-start', marginTop: -10, marginLeft: SIZE.touch + SPACE.gap },
});
