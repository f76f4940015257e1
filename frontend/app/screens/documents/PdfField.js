import { formatSize } from '@doorsill/domain/documents/files.js';
import { LIMITS } from '@doorsill/domain/limits.js';
import { StyleSheet } from 'react-native';
import { Icon, IconButton, LinkButton, Row, RowCard } from '../../../src/components';
import { FieldFrame } from '../../../src/components/form';
import { usePdfPicker } from '../../../src/hooks/documents/usePdfPicker';

/** A field whose value is a picked PDF or null. `prompt` invites the choice. */
export function PdfField({ prompt, optional, value, onChange, error }) {
  const { pick, problem } = usePdfPicker(onChange);
  const limit = `PDF up to ${formatSize(LIMITS.pdfBytes)}`;
  const remove = (
    <IconButton
      label="Remove the file"
      icon="close-circle"
      tone="soft"
      style={styles.remove}
      onPress={() => onChange(null)}
    />
  );

  return (
    <FieldFrame error={problem ?? error}>
      <RowCard>
        {value ? (
          <Row
            icon="document-text-outline"
            tone="bad"
            title={value.name}
            detail={formatSize(value.sizeBytes)}
            lines={2}
            trailing={<LinkButton label="Replace" onPress={pick} />}
            accessory={optional && remove}
          />
        ) : (
          <Row
            icon="document-attach-outline"
            title={prompt}
            detail={optional ? `Optional · ${limit}` : limit}
            accessory={<Icon name="add-circle-outline" tone="brand" size={24} />}
            onPress={pick}
          />
        )}
      </RowCard>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ remove: { marginHorizontal: -12 } });
