import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE } from '../config/theme';
import { OnNavy, useColor } from '../context/theme';
import { Text } from './Text';

function initialsOf(name) {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return [letters[0], letters.slice(1).pop()].join('').toUpperCase();
}

export function Avatar({ name, size = SIZE.touch }) {
  const backgroundColor = useColor(useContext(OnNavy) ? 'washOnNavy' : 'brandTint');
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Text
        variant="strong"
        tone="brand"
        allowFontScaling={false}
        style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
