import { call } from '../../services/api';
import { loadFirebase } from '../../services/firebase';
import { inboxMarkerOf, preferencesOf } from './sources';

const write = async ({ doc }, fields) => (await loadFirebase()).write(doc, fields);

export const saveMarker = (uid, marker) => write(inboxMarkerOf(uid), marker);

export const savePreferences = (uid, { push, email, sms }) => write(preferencesOf(uid), { push, email, sms });

export const sendReminder = (leaseId) => call('notices.remind', { leaseId });
