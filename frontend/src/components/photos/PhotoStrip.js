import { useState } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../config/theme';
import { makeStyles } from '../../context/theme';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Photo } from './Photo';
import { photoLabel, PhotoViewer } from './PhotoViewer';

export const THUMBNAIL = { width: 84, height: 84 };

/** Thumbnails that open full screen, followed by any children. With `onRemove`, each has a cross. */
export function PhotoStrip({ photoKeys, onRemove, children }) {
  const styles = useStyles();
  const [openKey, setOpenKey] = useState(null);
  return (
    <View style={styles.strip}>
      {photoKeys.map((key, index) => {
        const label = photoLabel(index, photoKeys.length);
        return (
          <View key={key} style={styles.slot}>
            <Photo photoKey={key} label={label} onPress={() => setOpenKey(key)} style={styles.photo} />
            {onRemove && (
              <Touchable
                label={`Remove ${label.toLowerCase()}`}
                onPress={() => onRemove(key)}
                style={styles.remove}
              >
                <View style={styles.cross}>
                  <Icon name="close" tone="card" size={16} />
                </View>
              </Touchable>
            )}
          </View>
        );
      })}
      {children}
      <PhotoViewer photoKeys={photoKeys} openKey={openKey} onClose={() => setOpenKey(null)} />
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  strip: { flexDirection: 'row', gap: SPACE.gap },
  slot: { ...THUMBNAIL, flexShrink: 1 },
  photo: { flex: 1 },
  remove: { position: 'absolute', top: -12, right: -12, alignItems: 'center', justifyContent: 'center' },
  cross: {
    padding: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: palette.card,
    backgroundColor: palette.text,
  },
}));
