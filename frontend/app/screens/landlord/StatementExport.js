import { StyleSheet, View } from 'react-native';
import { Button, ProgressBar, Text } from '../../../src/components';
import { choose } from '../../../src/context/dialogs';
import { useStatementCsv, useStatementPdf } from '../../../src/hooks/landlord/useStatementExport';
import { useOnline } from '../../../src/hooks/useOnline';

const WAYS = [
  {
    value: 'share',
    label: 'Share',
    detail: 'Send it to your accountant or another app.',
    icon: 'share-outline',
  },
  { value: 'download', label: 'Download', detail: 'Keep a copy on this device.', icon: 'download-outline' },
];

async function askHow(title, file) {
  const way = await choose({ title, options: WAYS });
  if (way) await file[way]();
}

export function StatementExport({ scope }) {
  const pdf = useStatementPdf(scope);
  const csv = useStatementCsv(scope);
  const disabled = !useOnline() || pdf.busy || csv.busy;
  const progress = pdf.progress ?? csv.progress;
  const button = (label, file) => ({
    label,
    busy: file.busy,
    disabled,
    style: styles.button,
    onPress: () => askHow(label, file),
  });

  return (
    <>
      {progress !== null && (
        <>
          <Text variant="caption">Preparing the statement…</Text>
          <ProgressBar label="Preparing the statement" fraction={progress} />
        </>
      )}
      <View style={styles.buttons}>
        <Button kind="outline" {...button('Export CSV', csv)} />
        <Button {...button('Export PDF', pdf)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: 8 }, button: { flex: 1 } });
