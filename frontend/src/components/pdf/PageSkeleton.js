import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../config/theme';
import { makeStyles } from '../../context/theme';

const PARAGRAPHS = [
  ['100%', '94%', '62%'],
  ['97%', '100%', '90%', '45%'],
  ['100%', '92%', '70%'],
];

/** The shape of a page, which lies over the viewer until the real ones are ready. */
export function PageSkeleton() {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading the pages"
      style={[StyleSheet.absoluteFill, styles.cover]}
    >
      <View style={styles.page}>
        <View style={[styles.line, styles.heading]} />
        {PARAGRAPHS.map((widths, index) => (
          <View key={index} style={styles.paragraph}>
            {widths.map((width) => (
              <View key={width} style={[styles.line, { width }]} />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  cover: { overflow: 'hidden', padding: SPACE.gap, backgroundColor: palette.hairline },
  page: { aspectRatio: 8.5 / 11, gap: 26, padding: 28, backgroundColor: palette.card },
  paragraph: { gap: 10 },
  line: { height: 10, borderRadius: RADIUS.field, backgroundColor: palette.hairline },
  heading: { width: '50%', height: 18 },
}));
