import { LIMITS } from '@doorsill/domain/limits.js';
import { ActivityIndicator } from 'react-native';
import { Banner, Icon, Text, Touchable } from '../../../src/components';
import { FieldFrame } from '../../../src/components/form';
import { PhotoStrip, THUMBNAIL } from '../../../src/components/photos/PhotoStrip';
import { RADIUS } from '../../../src/config/theme';
import { makeStyles, useColor } from '../../../src/context/theme';

export function PhotosField({ value, error, busy, notice, onAdd, onRemove }) {
  const styles = useStyles();
  const color = useColor('brand');
  return (
    <FieldFrame
      label="Photos (optional)"
      error={error}
      hint={`Up to ${LIMITS.photosPerRequest}. Location data is removed.`}
    >
      <PhotoStrip photoKeys={value} onRemove={onRemove}>
        {value.length < LIMITS.photosPerRequest && (
          <Touchable label="Add photo" aria-busy={busy} disabled={busy} onPress={onAdd} style={styles.add}>
            {busy ? (
              <ActivityIndicator aria-hidden color={color} />
            ) : (
              <Icon name="camera-outline" tone="brand" size={26} />
            )}
            <Text variant="chip" tone="brand" center maxFontSizeMultiplier={1.3}>
              Add photo
            </Text>
          </Touchable>
        )}
      </PhotoStrip>
      <Banner {...notice} />
    </FieldFrame>
  );
}

const useStyles = makeStyles((palette) => ({
  add: {
    ...THUMBNAIL,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
}));
