export const TOPICS = ['reminders', 'payments', 'lease', 'repairs', 'messages', 'documents'];

export const CHANNELS = ['push', 'email', 'sms'];

const URGENT_CHANNELS = ['push', 'sms'];

/** The topics that are on for each channel until the user says otherwise. */
export const defaultPreferences = ({ email }) => ({
  push: TOPICS,
  email: TOPICS.filter((topic) => topic !== 'messages'),
  sms: email ? [] : ['reminders', 'payments'],
});

/** The channels that carry a notice to `user`. Where there is no verified phone, email stands in for SMS. */
export function channelsFor({ topic, urgent }, user, preferences) {
  const topicsOn = preferences ?? defaultPreferences(user);
  const wants = (channel) =>
    topicsOn[channel].includes(topic) || (urgent && URGENT_CHANNELS.includes(channel));
  const carries = {
    push: wants('push'),
    email: user.email && (wants('email') || (wants('sms') && !user.phone)),
    sms: user.phone && wants('sms'),
  };
  return CHANNELS.filter((channel) => carries[channel]);
}
