import { AnnouncementScreen } from './AnnouncementScreen';
import { MessagesScreen } from './MessagesScreen';
import { ThreadScreen } from './ThreadScreen';

export default {
  screens: { Messages: MessagesScreen, Thread: ThreadScreen, Announcement: AnnouncementScreen },
};
