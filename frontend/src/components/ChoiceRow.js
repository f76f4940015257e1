import { View } from 'react-native';
import { RADIUS } from '../config/theme';
import { makeStyles } from '../context/theme';
import { Icon } from './Icon';
import { Row } from './Row';

export function RadioRow({ chosen, ...row }) {
  const mark = (
    <Icon
      name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
      tone={chosen ? 'brand' : 'outline'}
      size={24}
    />
  );
  return <Row role="radio" aria-checked={chosen} accessory={mark} {...row} />;
}

/** The whole row is the switch, so that it is one large target and one stop for a screen reader. */
export function SwitchRow({ value, onChange, ...row }) {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && styles.on]}>
      <View style={[styles.thumb, value && styles.thumbOn]} />
    </View>
  );
  return (
    <Row
      role="switch"
      aria-checked={Boolean(value)}
      onPress={() => onChange(!value)}
      accessory={track}
      {...row}
    />
  );
}

const useStyles = makeStyles((palette) => ({
  track: { width: 48, padding: 3, borderRadius: RADIUS.pill, backgroundColor: palette.outline },
  on: { alignItems: 'flex-end', backgroundColor: palette.brand },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: palette.onNavy },
  thumbOn: { backgroundColor: palette.onBrand },
}));
