import { MINUTE, SECOND } from '@doorsill/domain/durations.js';
import { channelsFor } from '@doorsill/domain/notices/preferences.js';
import { readRecords } from '../records.js';
import { CARRIERS } from './carriers.js';

const MAX_ATTEMPTS = 6;
const FIRST_WAIT = 30 * MINUTE;
const CHANNEL_PATIENCE = 3 * SECOND;

/** Claims an attempt. It is stored before anything is sent, so that no sweep makes the same one. */
export const attemptNumber = (attempts, now) => ({
  attempts,
  retryAt: attempts < MAX_ATTEMPTS ? now + FIRST_WAIT * 2 ** (attempts - 1) : null,
});

function inTime(sending) {
  let timer;
  const tooLate = new Promise((_resolve, reject) => {
    timer = setTimeout(() => reject(new Error('The provider did not answer in time.')), CHANNEL_PATIENCE);
  });
  return Promise.race([sending, tooLate]).finally(() => clearTimeout(timer));
}

/** Makes a claimed attempt: on all of the user's channels at first, and later only on those that failed. */
export async function deliverNotice(context, notice) {
  const { id, userId } = notice;
  const [user, preferences] = await readRecords(context, [`users/${userId}`, `preferences/${userId}`]);
  const record = context.db.doc(`notices/${id}`);
  // A lease outlives a deleted account, for which nothing new may be kept.
  if (!user) return record.delete();

  const isOwed = (channel) => !notice.delivery || notice.delivery[channel] === 'failed';
  const channels = channelsFor(notice, user, preferences).filter(isOwed);
  const delivery = { ...notice.delivery };

  async function carry(channel) {
    try {
      delivery[channel] = await inTime(CARRIERS[channel](context, notice, user));
    } catch (error) {
      delivery[channel] = 'failed';
      context.log[notice.retryAt ? 'warn' : 'error'](`Notice ${id} did not go out by ${channel}`, error);
    }
  }
  await Promise.all(channels.map(carry));

  const isFinished = channels.every((channel) => delivery[channel] !== 'failed');
  await record.update({ delivery, ...(isFinished && { retryAt: null }) });
}
