import { useMarkerUpkeep } from '../../../src/hooks/notices/useMarkerUpkeep';
import { usePushes } from '../../../src/hooks/notices/usePushes';
import { useReadOnSight } from '../../../src/hooks/notices/useReadOnSight';
import { InboxScreen } from './InboxScreen';
import { NoticeLinkScreen } from './NoticeLinkScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

export default {
  screens: { Inbox: InboxScreen, Notice: NoticeLinkScreen, NotificationSettings: NotificationSettingsScreen },
  background: [usePushes, useReadOnSight, useMarkerUpkeep],
};
