import { View } from 'react-native';
import { RADIUS } from '../config/theme';
import { makeStyles } from '../context/theme';
import { Text } from './Text';

/** A count past this reads "9+", so nothing needs to count further than one more. */
export const HIGHEST_COUNT = 9;

const shortCount = (count) => (count > HIGHEST_COUNT ? `${HIGHEST_COUNT}+` : String(count));

/** The label for a control that wears the badge, which is itself hidden from screen readers. */
export const withUnread = (label, count) => (count > 0 ? `${label}, ${shortCount(count)} unread` : label);

export function CountBadge({ count, style }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text variant="chip" tone="onNavy" maxFontSizeMultiplier={1.2} style={styles.count}>
        {shortCount(count)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.badge,
  },
  count: { fontSize: 11 },
}));
