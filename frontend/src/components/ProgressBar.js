import { View } from 'react-native';
import { RADIUS } from '../config/theme';
import { makeStyles } from '../context/theme';

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ label, fraction }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  track: {
    alignSelf: 'stretch',
    height: 6,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.hairline,
  },
  fill: { height: '100%', backgroundColor: palette.brand },
}));
