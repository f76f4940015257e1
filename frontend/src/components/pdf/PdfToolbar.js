import { View } from 'react-native';
import { SPACE } from '../../config/theme';
import { makeStyles } from '../../context/theme';
import { stepAbove, stepBelow } from '../../utils/zoom';
import { IconButton } from '../Button';
import { Text } from '../Text';

export function PdfToolbar({ position, zoom, onZoom }) {
  const styles = useStyles();
  const stepTo = (step) => ({ disabled: !position || !step, onPress: () => onZoom(step) });
  return (
    <View style={styles.bar}>
      <Text variant="link" figures style={styles.position}>
        {position ? `Page ${position.page} of ${position.pageCount}` : 'Opening…'}
      </Text>
      <IconButton label="Zoom out" icon="remove" {...stepTo(stepBelow(zoom))} />
      <Text variant="caption" figures>{`${Math.round(zoom * 100)}%`}</Text>
      <IconButton label="Zoom in" icon="add" {...stepTo(stepAbove(zoom))} />
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.margin,
    paddingRight: 6,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
    backgroundColor: palette.card,
  },
  position: { flex: 1 },
}));
