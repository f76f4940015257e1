import { formatMoment } from '@doorsill/domain/calendar/format.js';
import { recentDay } from '@doorsill/domain/calendar/recent.js';
import { nameOf } from '@doorsill/domain/messages/people.js';
import { counted } from '@doorsill/domain/words.js';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, IconTile, RowCard, Section, Spread, Text } from '../../../src/components';
import { STILL_A_PROBLEM } from '../../../src/config/repairs';
import { STATUSES } from '../../../src/config/statuses';
import { SIZE, SPACE } from '../../../src/config/theme';
import { useTimeline } from '../../../src/hooks/repairs/useRequest';
import { useNoteSheet } from '../../../src/hooks/repairs/useRequestUpdates';
import { useToday } from '../../../src/hooks/useClock';
import { UpdateSheet } from './UpdateSheet';

const WITHOUT_A_REMARK = {
  submitted: 'Open again for another look',
  acknowledged: 'Seen by the landlord',
  in_progress: 'Work is under way',
  resolved: 'Marked fixed by the landlord',
};

function describe(entry, request, lease) {
  const { status, text } = entry;
  const author = nameOf(lease, entry.authorId ?? request.authorId);
  if (entry.kind === 'note') return { icon: 'chatbox-ellipses', tone: 'soft', label: author, words: text };
  if (entry.kind === 'still_a_problem')
    return { ...STILL_A_PROBLEM, words: text ? `${author}: ${text}` : `Reported by ${author}` };
  if (entry.sequence === 1) {
    const photos = request.photoKeys.length > 0 ? `, with ${counted(request.photoKeys.length, 'photo')}` : '';
    return { icon: 'paper-plane', tone: 'brand', label: 'Submitted', words: `By ${author}${photos}` };
  }
  const look =
    status === 'submitted'
      ? { icon: 'refresh', tone: 'waiting', label: 'Reopened' }
      : STATUSES.request[status];
  return { ...look, words: text || WITHOUT_A_REMARK[status] };
}

function Entry({ icon, tone, label, words, at }) {
  const today = useToday();
  return (
    <View accessible style={styles.entry}>
      <IconTile name={`${icon}-outline`} tone={tone} />
      <View style={styles.words}>
        <Spread>
          <Text variant="strong" style={styles.shrinks}>
            {label}
          </Text>
          <Text variant="caption">{`${recentDay(at, today)}, ${formatMoment(at, 'time')}`}</Text>
        </Spread>
        <Text variant="caption" selectable>
          {words}
        </Text>
      </View>
    </View>
  );
}

export function Timeline({ request, lease }) {
  const { entries, notes } = useTimeline(request);
  const sheet = useNoteSheet(request);
  return (
    <Section label="Timeline" link={{ label: 'Add a note', icon: 'add', onPress: sheet.open }}>
      {notes.error && (
        <Banner
          tone="waiting"
          message="We couldn’t load this request’s notes."
          link={{ label: 'Try again', icon: 'refresh', onPress: notes.retry }}
        />
      )}
      <RowCard role="group" aria-label="Timeline">
        {entries.map((entry) => (
          <Entry key={entry.sequence} at={entry.createdAt} {...describe(entry, request, lease)} />
        ))}
      </RowCard>
      {notes.hasMore && notes.current && (
        <Button kind="plain" label="Show earlier" onPress={notes.loadMore} />
      )}
      <UpdateSheet sheet={sheet} title="Add a note" fieldLabel="Note" submitLabel="Add note" />
    </Section>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: SPACE.gap, paddingVertical: 11 },
  words: { flex: 1, minHeight: SIZE.touch, justifyContent: 'center', gap: 1 },
  shrinks: { flexShrink: 1 },
});
