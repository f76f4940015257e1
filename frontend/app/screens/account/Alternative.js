import { StyleSheet, View } from 'react-native';
import { LinkButton, Text } from '../../../src/components';

/** A question with the link that answers it. */
export function Alternative({ question, ...link }) {
  return (
    <View style={styles.line}>
      <Text variant="caption">{question}</Text>
      <LinkButton {...link} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    marginVertical: -4,
  },
});
