import { StyleSheet, View } from 'react-native';
import { BrandMark, IconTile, Text } from '../../../src/components';

/** Opens a one-purpose screen: an icon tile, or else the app's mark, over a heading and a sentence. */
export function Heading({ icon, tone, title, children }) {
  return (
    <View style={styles.heading}>
      {icon ? <IconTile name={icon} tone={tone} size={64} /> : <BrandMark />}
      <Text variant="total" role="heading" aria-level={2} center style={styles.title}>
        {title}
      </Text>
      <Text tone="soft" center style={styles.sentence}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 6, paddingTop: 12, paddingBottom: 8 },
  title: { marginTop: 8 },
  sentence: { alignSelf: 'stretch', paddingHorizontal: 8 },
});
