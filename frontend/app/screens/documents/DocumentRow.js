import { formatDate, formatMoment } from '@doorsill/domain/calendar/format.js';
import { formatSize } from '@doorsill/domain/documents/files.js';
import { unpaidCents } from '@doorsill/domain/ledger/invoices.js';
import { formatMoney } from '@doorsill/domain/money/format.js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chevron, Chip, Icon, Row, Text } from '../../../src/components';
import { OutboxStatus } from '../../../src/components/OutboxStatus';
import { STATUSES } from '../../../src/config/statuses';
import { useDocumentFacts } from '../../../src/hooks/documents/useDocumentFacts';

function invoiceLook(invoice) {
  const isOwed = invoice && unpaidCents(invoice) > 0;
  return {
    icon: 'receipt-outline',
    tone: isOwed ? 'waiting' : 'brand',
    details: [
      invoice ? formatMoney(invoice.amountCents) : 'Invoice',
      isOwed && `due ${formatDate(invoice.dueDate)}`,
    ],
  };
}

function lookOf({ kind, group, source, sizeBytes, inForce, createdAt }, { invoice, saved }) {
  if (kind === 'invoice') return invoiceLook(invoice);
  const day = formatMoment(createdAt, 'medium');
  const kept = saved && 'saved on this phone';
  if (source?.type === 'authorization') return { icon: 'repeat-outline', details: [`Agreed ${day}`] };
  if (source) return { icon: 'stats-chart-outline', tone: 'underWay', details: [day, kept], kept };
  if (group === 'lease' && !inForce)
    return { icon: 'time-outline', tone: 'soft', details: ['Earlier version', day, kept], kept };
  return {
    icon: 'document-text-outline',
    tone: 'bad',
    details: [formatSize(sizeBytes), kept || `added ${day}`],
    kept,
  };
}

const FiledRow = memo(function FiledRow({ document, withPlace }) {
  const { navigate } = useNavigation();
  const facts = useDocumentFacts(document);
  const { invoice, place, needsConnection } = facts;
  const { details, kept, ...tile } = lookOf(document, facts);
  const marks = (
    <View style={styles.marks}>
      {kept && <Icon name="cloud-done-outline" tone="good" />}
      {needsConnection && <Icon name="cloud-offline-outline" tone="waiting" />}
      <Chevron />
    </View>
  );

  return (
    <Row
      {...tile}
      title={document.title}
      detail={withPlace && document.leaseId && place}
      trailing={invoice && <Chip {...STATUSES.invoice[invoice.status]} />}
      accessory={marks}
      onPress={() => navigate('Document', { documentId: document.id })}
    >
      <Text variant="caption" figures>
        {details.filter(Boolean).join(' · ')}
      </Text>
      {needsConnection && (
        <Text variant="link" tone="waiting">
          Needs a connection
        </Text>
      )}
    </Row>
  );
});

/** A row of `useDocuments`: a document, or an `upload` that is still on its way. */
export function DocumentRow({ row, withPlace }) {
  if (!row.upload) return <FiledRow document={row} withPlace={withPlace} />;
  return (
    <Row icon="cloud-upload-outline" tone="underWay" title={row.upload.input.title}>
      <OutboxStatus item={row.upload} />
    </Row>
  );
}

const styles = StyleSheet.create({ marks: { flexDirection: 'row', gap: 6, marginLeft: -4 } });
