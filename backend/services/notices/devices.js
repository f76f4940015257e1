import { createHash } from 'node:crypto';
import { queryRecords } from '../records.js';

/** A device is filed under its token, which therefore belongs to one user at a time. */
export const devicePath = (token) => `devices/${createHash('sha256').update(token).digest('hex')}`;

export const devicesOf = ({ db }, userId) => db.collection('devices').where('userId', '==', userId);

export const tokensOf = async (context, userId) =>
  (await queryRecords(devicesOf(context, userId))).map(({ token }) => token);

export const dropTokens = ({ db }, tokens) =>
  Promise.all(tokens.map((token) => db.doc(devicePath(token)).delete()));

/** Stops every push to a user, as when their sessions are ended. A device that is still let in registers again. */
export const removeDevices = async (context, userId) => dropTokens(context, await tokensOf(context, userId));
