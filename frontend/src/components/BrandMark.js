import { View } from 'react-native';
import { usePalette } from '../context/theme';

/** The app's icon: a doorway standing on the orange sill. */
export function BrandMark({ size = 64 }) {
  const palette = usePalette();
  const unit = size / 75;
  const box = (left, top, width, height, backgroundColor) => ({
    position: 'absolute',
    left: left * unit,
    top: top * unit,
    width: width * unit,
    height: height * unit,
    backgroundColor,
  });

  return (
    <View
      aria-hidden
      style={{ width: size, height: size, borderRadius: size * 0.24, backgroundColor: palette.block }}
    >
      <View
        style={[
          box(23.5, 15.5, 28, 37, palette.onNavy),
          { borderTopLeftRadius: 14 * unit, borderTopRightRadius: 14 * unit },
        ]}
      />
      <View style={[box(43, 37, 4, 4, palette.block), { borderRadius: size }]} />
      <View style={[box(16.5, 54.5, 42, 5, palette.action), { borderRadius: size }]} />
    </View>
  );
}
