import { StyleSheet, View } from 'react-native';
import { Banner, Button, Card, Row } from '../../../src/components';
import { usePushPermission } from '../../../src/hooks/notices/usePushPermission';
import { useRole } from '../../../src/hooks/useSession';

const WORDS = {
  tenant: {
    offer: 'Never miss a due date',
    reason: 'We’ll remind you before rent is due, and tell you at once if a payment fails.',
    loss: 'This device won’t show rent reminders or failed payments.',
  },
  landlord: {
    offer: 'Know when rent arrives',
    reason: 'We’ll tell you when rent is paid or late, and when a tenant reports a repair.',
    loss: 'This device won’t tell you when rent is paid or late.',
  },
};

/** Gives the reason before the system asks. After a refusal it is a banner. */
export function PushPrompt() {
  const { status, canAsk, turnOn, busy, decline } = usePushPermission();
  const words = WORDS[useRole()];

  if (status === 'refused') {
    return (
      <Banner
        tone="waiting"
        icon="notifications-off-outline"
        title="Notifications are off."
        message={words.loss}
        link={{ label: canAsk ? 'Turn on notifications' : 'Open settings', onPress: turnOn }}
      />
    );
  }
  if (status !== 'unasked') return null;

  return (
    <Card>
      <Row icon="notifications-outline" title={words.offer} detail={words.reason} style={styles.offer} />
      <View style={styles.answers}>
        <Button label="Not now" kind="outline" onPress={decline} style={styles.answer} />
        <Button label="Notify me" kind="brand" busy={busy} onPress={turnOn} style={styles.answer} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  offer: { flexDirection: 'row', gap: 12 },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  answer: { flexGrow: 1, flexBasis: 110 },
});
