import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../config/theme';
import { makeStyles, OnNavy, useColor } from '../context/theme';

export function Divider({ style }) {
  return <View style={[{ height: 1, backgroundColor: useColor('hairline') }, style]} />;
}

/** A card for free content. */
export function Card({ style, ...props }) {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...props} />;
}

/** A card of rows or facts, with a hairline between each. */
export function RowCard({ children, style, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** The navy block for the figure that matters. Text inside it takes its colours for navy. */
export function MoneyBlock({ style, ...props }) {
  const styles = useStyles();
  return (
    <OnNavy value>
      <View style={[styles.block, style]} {...props} />
    </OnNavy>
  );
}

const useStyles = makeStyles((palette) => ({
  card: {
    paddingHorizontal: SPACE.margin,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.cardEdge,
    backgroundColor: palette.card,
    boxShadow: palette.cardShadow,
  },
  padded: { paddingVertical: SPACE.margin, gap: SPACE.gap },
  block: { padding: 18, gap: 6, borderRadius: RADIUS.block, backgroundColor: palette.block },
}));
