import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '../../config/theme';
import { Button } from '../Button';
import { TextField } from '../form';
import { EmptyState } from '../States';

export function PasswordPrompt({ refused, onSubmit }) {
  const [password, setPassword] = useState('');
  const submit = () => password !== '' && onSubmit(password);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
      <EmptyState
        icon="lock-closed-outline"
        title="This PDF has a password"
        message="It isn’t your Doorsill password. Ask whoever uploaded the file."
      >
        <View style={styles.form}>
          <TextField
            label="PDF password"
            value={password}
            onChange={setPassword}
            error={refused && password === '' ? 'That password didn’t open it. Try again.' : null}
            secureTextEntry
            autoCapitalize="none"
            autoComplete="off"
            enterKeyHint="go"
            onSubmitEditing={submit}
          />
          <Button kind="brand" label="Open" disabled={password === ''} onPress={submit} />
        </View>
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  form: { alignSelf: 'stretch', gap: SPACE.gap, marginTop: SPACE.gap },
});
