import { View } from 'react-native';
import { CountBadge, Icon, Text, Touchable, withUnread } from '../../src/components';
import { RADIUS } from '../../src/config/theme';
import { makeStyles } from '../../src/context/theme';
import { useUnreadThreads } from '../../src/hooks/messages/useUnreadThreads';
import { useJustUncovered } from '../../src/hooks/useJustUncovered';
import { TAB_ICONS } from './tabs';

function TabIcon({ name, chosen, count }) {
  const styles = useStyles();
  if (name === 'Home') {
    return (
      <View style={[styles.disc, chosen && styles.chosenDisc]}>
        <Icon name={TAB_ICONS.Home} size={24} tone={chosen ? 'onAction' : 'card'} />
      </View>
    );
  }
  return (
    <View style={[styles.pill, chosen && styles.chosenPill]}>
      <Icon
        name={chosen ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
        size={22}
        tone={chosen ? 'brand' : 'soft'}
      />
      <CountBadge count={count} style={styles.badge} />
    </View>
  );
}

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const unread = { Messages: useUnreadThreads() };
  // A screen's main button lies over the tabs, so a double tap on one that closes its screen would land here.
  const ignoresTaps = useJustUncovered();
  return (
    <View
      role="tablist"
      style={[styles.bar, ignoresTaps && styles.untouchable, { paddingBottom: Math.max(insets.bottom, 8) }]}
    >
      {state.routes.map(({ key, name }, index) => {
        const chosen = index === state.index;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={chosen}
            label={withUnread(name, unread[name])}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <TabIcon name={name} chosen={chosen} count={unread[name]} />
            <Text
              variant="chip"
              tone={chosen ? 'brand' : 'soft'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
              style={[styles.label, !chosen && styles.resting]}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill };

const useStyles = makeStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: palette.cardEdge,
    backgroundColor: palette.card,
  },
  untouchable: { pointerEvents: 'none' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 3, paddingTop: 9 },
  pill: { ...centred, width: 48, height: 30 },
  chosenPill: { backgroundColor: palette.brandTint },
  disc: { ...centred, width: 50, height: 50, marginTop: -20, backgroundColor: palette.soft },
  chosenDisc: { backgroundColor: palette.action, boxShadow: `0 4px 12px -2px ${palette.action}` },
  badge: { position: 'absolute', top: -4, right: 0 },
  label: { fontSize: 11, letterSpacing: -0.1 },
  resting: { fontWeight: '500' },
}));
