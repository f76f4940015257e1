import { useState } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../../src/components';
import { SPACE } from '../../../src/config/theme';
import { makeStyles, OnNavy } from '../../../src/context/theme';
import { useSignOut } from '../../../src/hooks/account/useSignOut';
import { Heading } from './Heading';

export function LockScreen({ onUnlock }) {
  const styles = useStyles();
  const [question, setQuestion] = useState(null);
  const [signOut, asking] = useSignOut((words) => new Promise((answer) => setQuestion({ ...words, answer })));

  return (
    <OnNavy value>
      <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
        {asking && question ? (
          <>
            <Heading title={question.title}>{question.message}</Heading>
            <Button label={question.confirmLabel} kind="danger" onPress={() => question.answer(true)} />
            <Button label="Cancel" kind="plain" onPress={() => question.answer(false)} />
          </>
        ) : (
          <>
            <Heading title="Doorsill is locked">Unlock to see your rent and messages.</Heading>
            <Button label="Unlock" icon="lock-open-outline" onPress={onUnlock} />
            <Button label="Sign out" kind="plain" onPress={signOut} />
          </>
        )}
      </ScrollView>
    </OnNavy>
  );
}

const useStyles = makeStyles((palette) => ({
  screen: { backgroundColor: palette.bar },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACE.gap,
    paddingHorizontal: 24,
    paddingVertical: 64,
  },
}));
