import { recentDay } from '@doorsill/domain/calendar/recent.js';
import { useState } from 'react';
import { FilterChips, ListScreen } from '../../../src/components';
import { TOPIC_LOOKS } from '../../../src/config/topics';
import { useInbox } from '../../../src/hooks/notices/useInbox';
import { useToday } from '../../../src/hooks/useClock';
import { useProfile } from '../../../src/hooks/useSession';
import { NoticeRow } from './NoticeRow';

const FILTERS = [
  { value: null, label: 'All' },
  { value: 'unread', label: 'Unread' },
  ...Object.entries(TOPIC_LOOKS).map(([value, { label }]) => ({ value, label })),
];

function emptyState(filter, { showAll, openSettings }) {
  if (!filter) {
    return {
      icon: 'notifications-outline',
      title: 'Nothing here yet',
      message: 'Reminders, payments and news of repairs will be kept here.',
      action: { label: 'Choose how we reach you', kind: 'outline', onPress: openSettings },
    };
  }
  const action = { label: 'Show everything', kind: 'outline', onPress: showAll };
  if (filter === 'unread')
    return { icon: 'checkmark-done', tone: 'good', title: 'You’re all caught up', action };
  const { icon, label } = TOPIC_LOOKS[filter];
  return { icon, title: `Nothing under ${label} yet`, action };
}

export function InboxScreen({ navigation }) {
  const [filter, setFilter] = useState(null);
  const { notices, open, markAllRead } = useInbox(filter);
  const today = useToday();
  const showRole = useProfile().roles.length > 1;
  const openSettings = () => navigation.navigate('NotificationSettings');
  const markLink = markAllRead && { label: 'Mark all read', icon: 'checkmark-done', onPress: markAllRead };

  return (
    <ListScreen
      title="Inbox"
      action={{ label: 'Notification settings', icon: 'options-outline', onPress: openSettings }}
      from={notices}
      what="your inbox"
      header={<FilterChips label="Show" options={FILTERS} value={filter} onChange={setFilter} />}
      groupOf={({ createdAt }) => recentDay(createdAt, today, 'weekday')}
      groupLink={(_day, notice) => (notice === notices.data[0] ? markLink : null)}
      renderRow={(notice) => <NoticeRow notice={notice} showRole={showRole} onPress={() => open(notice)} />}
      empty={emptyState(filter, { showAll: () => setFilter(null), openSettings })}
    />
  );
}
