import { expect, test } from 'vitest';
import { channelsFor } from './preferences.js';

const BOTH = { email: 'maya@example.com', phone: '+14155550134' };
const NO_PHONE = { ...BOTH, phone: null };
const NO_EMAIL = { ...BOTH, email: null };
const ALL_OFF = { push: [], email: [], sms: [] };
const TEXTS_ONLY = { ...ALL_OFF, sms: ['reminders'] };
const REMINDER = { topic: 'reminders' };
const FAILURE = { topic: 'payments', urgent: true };

test.each([
  ['a reminder, by default', REMINDER, BOTH, null, ['push', 'email']],
  ['a message, by default', { topic: 'messages' }, BOTH, null, ['push']],
  ['a reminder for someone who signed up by phone', REMINDER, NO_EMAIL, null, ['push', 'sms']],
  ['a topic that is off', REMINDER, BOTH, ALL_OFF, []],
  ['a topic that is on for texts', REMINDER, BOTH, TEXTS_ONLY, ['sms']],
  ['a text with no verified phone', REMINDER, NO_PHONE, TEXTS_ONLY, ['email']],
  ['a failure with everything off', FAILURE, BOTH, ALL_OFF, ['push', 'sms']],
  ['a failure with everything off and no phone', FAILURE, NO_PHONE, ALL_OFF, ['push', 'email']],
])('%s', (_name, notice, user, preferences, channels) => {
  expect(channelsFor(notice, user, preferences)).toEqual(channels);
});
