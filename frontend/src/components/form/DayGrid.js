import { LIMITS } from '@doorsill/domain/limits.js';
import { ordinalDay } from '@doorsill/domain/words.js';
import { View } from 'react-native';
import { RADIUS } from '../../config/theme';
import { makeStyles } from '../../context/theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const DAYS = Array.from({ length: LIMITS.lastDueDay }, (_, index) => index + 1);
const TONES = { chosen: 'onAction', favoured: 'good', plain: 'text' };

/** One day of the month. `favour(day)` may give words, such as "on time", that mark a day as a good one. */
export function DayGrid({ label, value, onChange, favour }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {DAYS.map((day) => {
        const praise = favour?.(day);
        const look = (day === value && 'chosen') || (praise && 'favoured') || 'plain';
        return (
          <Touchable
            key={day}
            role="radio"
            aria-checked={day === value}
            label={[ordinalDay(day), praise].filter(Boolean).join(', ')}
            onPress={() => onChange(day)}
            style={styles.cell}
          >
            <View style={[styles.day, styles[look]]}>
              <Text
                variant={day === value ? 'strong' : 'body'}
                tone={TONES[look]}
                maxFontSizeMultiplier={1.6}
              >
                {day}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  cell: { width: '14.28%', minWidth: 0, minHeight: 48, padding: 2 },
  day: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.field },
  chosen: { backgroundColor: palette.action },
  favoured: { backgroundColor: palette.goodTint },
}));
