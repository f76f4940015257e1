export default {
  Inbox: { path: 'inbox' },
  NotificationSettings: { path: 'notifications' },
  Notice: { path: 'notice/:noticeId' },
};
