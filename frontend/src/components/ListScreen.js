import { FlatList, View } from 'react-native';
import { PAGE_SIZE } from '../config/paging';
import { RADIUS, SPACE } from '../config/theme';
import { makeStyles } from '../context/theme';
import { useOnline } from '../hooks/useOnline';
import { Button } from './Button';
import { Divider } from './Card';
import { ScreenFrame, usePagePadding } from './Screen';
import { Section } from './Section';
import { OfflineNotice } from './shell/OfflineNotice';
import { EmptyState, Loaded } from './States';
import { Text } from './Text';

/** One row's slice of its group's card, since a long list draws only the rows in view. */
function CardSlice({ group, link, first, last, children }) {
  const styles = useStyles();
  return (
    <>
      {first && Boolean(group) && <Section label={group} link={link} style={styles.group} />}
      <View style={[styles.slice, first && styles.first, last && styles.last]}>
        {!first && <Divider />}
        {children}
      </View>
    </>
  );
}

function ListEnd({ from, online }) {
  if (!from.hasMore) return null;
  if (!online)
    return (
      <Text variant="caption" center>
        Connect to see more.
      </Text>
    );
  return <Button kind="plain" label="Show more" onPress={from.loadMore} />;
}

/**
 * A screen whose body is a long list: `from` is a result of `useRecords`, and pages load as they near the view.
 * `groupOf(item)` gives the label that neighbours share a card under, and `groupLink(label, item)` a link for it.
 * `empty` holds the props of an `EmptyState`.
 */
export function ListScreen({
  from,
  what,
  header,
  renderRow,
  groupOf = () => '',
  groupLink,
  empty,
  offlineNote,
  ...frame
}) {
  const styles = useStyles();
  const online = useOnline();
  const items = from.data ?? [];

  function renderItem({ item, index }) {
    const group = groupOf(item);
    const differs = (neighbour) => !neighbour || groupOf(neighbour) !== group;
    return (
      <CardSlice
        group={group}
        link={groupLink?.(group, item)}
        first={differs(items[index - 1])}
        last={differs(items[index + 1])}
      >
        {renderRow(item)}
      </CardSlice>
    );
  }

  const top = (
    <View style={(!online || header) && styles.header}>
      {!online && <OfflineNotice note={offlineNote} />}
      {header}
    </View>
  );

  return (
    <ScreenFrame {...frame}>
      <FlatList
        data={items}
        renderItem={renderItem}
        onEndReached={from.hasMore ? from.loadMore : undefined}
        onEndReachedThreshold={0.3}
        initialNumToRender={PAGE_SIZE}
        windowSize={7}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={usePagePadding()}
        ListHeaderComponent={top}
        ListEmptyComponent={
          <Loaded from={from} what={what}>
            {() => <EmptyState {...empty} />}
          </Loaded>
        }
        ListFooterComponent={<ListEnd from={from} online={online} />}
      />
    </ScreenFrame>
  );
}

const useStyles = makeStyles((palette) => ({
  header: { gap: SPACE.gap, marginBottom: SPACE.gap },
  group: { marginBottom: 10 },
  slice: {
    paddingHorizontal: SPACE.margin,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.cardEdge,
    backgroundColor: palette.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    marginBottom: SPACE.gap,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
