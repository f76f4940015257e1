export default {
  Inbox: { path: 'inbox' },
  NotificationSettings: { path: 'notifications' },
  Notice: { path: 'notice/:noticeId', phases: ['signedOut', 'secondFactor', 'noProfile', 'signedIn'] },
};
