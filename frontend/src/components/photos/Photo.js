import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { RADIUS } from '../../config/theme';
import { makeStyles, useColor } from '../../context/theme';
import { useMediaUri } from '../../hooks/useMediaUri';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** An attached photo, cropped to its frame unless it is to be seen `whole`. One that failed to load can be tapped. */
export function Photo({ photoKey, label, whole, onPress, style }) {
  const styles = useStyles();
  const color = useColor('soft');
  const { data: uri, error, retry } = useMediaUri(photoKey);
  const frame = [styles.frame, !whole && styles.cropped, style];

  if (error) {
    return (
      <Touchable label={`${label} didn’t load. Try again`} onPress={retry} style={frame}>
        <Icon
          name={error.reason === 'no_reply' ? 'cloud-offline-outline' : 'image-outline'}
          tone="soft"
          size={24}
        />
        <Text variant="chip" tone="soft" center maxFontSizeMultiplier={1.3}>
          Try again
        </Text>
      </Touchable>
    );
  }

  const picture = uri ? (
    <Image
      source={{ uri }}
      aria-label={label}
      resizeMode={whole ? 'contain' : 'cover'}
      style={StyleSheet.absoluteFill}
    />
  ) : (
    <ActivityIndicator aria-label={`Loading ${label}`} color={color} />
  );
  return onPress ? (
    <Touchable label={label} accessibilityHint="Opens it full screen" onPress={onPress} style={frame}>
      {picture}
    </Touchable>
  ) : (
    <View accessible style={frame}>
      {picture}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  frame: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  cropped: { overflow: 'hidden', borderRadius: RADIUS.field, backgroundColor: palette.inset },
}));
