import { deleteField, serverTimestamp } from 'firebase/firestore';
import { afterAll, describe, expect, test } from 'vitest';
import { COLLECTIONS } from './collectionRows.js';
import { isAllowed, openDatabase } from './support/database.js';

const { clients, arrange, close } = await openDatabase();
afterAll(close);

const letters = (count) => 'x'.repeat(count);
const [NOTICE_ID] = COLLECTIONS.inboxMarkers.record.readIds;

const updating = (actor, path, records) => async (change) => {
  await arrange(records);
  return isAllowed(clients[actor].doc(path).update(change));
};

const creating = (path, valid) => async (change) => {
  await arrange({ [path]: null });
  const fields = Object.entries({ ...valid, ...change }).filter(([, value]) => value !== undefined);
  return isAllowed(clients.tenant.doc(path).set(Object.fromEntries(fields)));
};

const WRITES = {
  'a user’s own record': {
    write: updating('tenant', 'users/tenant'),
    accepted: {
      'a name of 80 characters': { displayName: letters(80) },
      'a name of 80 accented characters': { displayName: 'é'.repeat(80) },
    },
    refused: {
      'a role': { roles: ['tenant', 'landlord'] },
      'a role beside a name': { displayName: 'Maya', roles: ['landlord'] },
      'two-factor turned off': { twoFactorEnabled: false },
      'the two-factor key cleared': { twoFactorKey: null },
      'the two-factor key removed': { twoFactorKey: deleteField() },
      'where codes go': { twoFactorChannel: 'sms' },
      'an email': { email: 'other@example.com' },
      'an unverified phone': { phone: '+14155550134' },
      'a processor’s id': { processorCustomerId: 'customer' },
      'an extra field': { admin: true },
      'a name that is a number': { displayName: 7 },
      'a name that is a list': { displayName: ['Maya'] },
      'a blank name': { displayName: '   ' },
      'no name': { displayName: deleteField() },
      'a name of 81 characters': { displayName: letters(81) },
      'a name of several lines': { displayName: 'Maya\nPay at another address' },
    },
  },
  'a landlord’s own entitlement': {
    write: updating('landlord', 'entitlements/landlord', { 'entitlements/landlord': { propertyLimit: 3 } }),
    refused: { 'a higher limit': { propertyLimit: 50 }, 'a later end': { activeUntil: 4e12 } },
  },
  'a tenant’s own lease': {
    write: updating('tenant', 'leases/lease'),
    refused: {
      'no balance': { balanceCents: 0 },
      'another member': { memberIds: ['tenant', 'formerTenant'] },
    },
  },
  'a landlord’s own lease': {
    write: updating('landlord', 'leases/lease'),
    refused: { 'a higher balance': { balanceCents: 900000 } },
  },
  preferences: {
    write: creating('preferences/tenant', COLLECTIONS.preferences.record),
    accepted: { 'everything off': { push: [], email: [] } },
    refused: {
      'an extra field': { fax: [] },
      'a missing channel': { sms: undefined },
      'an unknown topic': { push: ['offers'] },
      'text for a list': { push: 'reminders' },
      'an endless list': { push: Array(7).fill('lease') },
    },
  },
  'an inbox marker': {
    write: creating('inboxMarkers/tenant', COLLECTIONS.inboxMarkers.record),
    accepted: { 'no ids': { readIds: [] }, '200 ids': { readIds: Array(200).fill(NOTICE_ID) } },
    refused: {
      'an extra field': { note: 'x' },
      'text for a moment': { readUpTo: 'now' },
      'text that is no id': { readIds: [letters(5000)] },
      'one endless id': { readIds: [NOTICE_ID.repeat(300)] },
      '201 ids': { readIds: Array(201).fill(NOTICE_ID) },
    },
  },
  'a message': {
    write: creating('threads/lease/messages/message', COLLECTIONS.messages.written),
    accepted: {
      '2,000 characters': { text: letters(2000) },
      'the sender’s photo alone': { text: '', photoKey: 'lease/tenant/photo-1.jpg' },
    },
    refused: {
      'a forged sender': { senderId: 'landlord' },
      'another thread’s id': { threadId: 'formerLease' },
      'another message’s id': { id: 'other' },
      'a chosen time': { sentAt: new Date(0) },
      'an extra field': { readAt: serverTimestamp() },
      'a missing field': { photoKey: undefined },
      'a number for text': { text: 7 },
      'nothing to say': { text: ' ' },
      '2,001 characters': { text: letters(2001) },
      'another member’s photo': { photoKey: 'lease/landlord/photo-1.jpg' },
      'another lease’s photo': { photoKey: 'formerLease/tenant/photo-1.jpg' },
      'a key that climbs out of its folder': { photoKey: 'lease/tenant/../landlord/photo-1.jpg' },
      'a PDF for a photo': { photoKey: 'lease/tenant/photo-1.pdf' },
    },
  },
  'a thread marker': {
    write: creating('threads/lease/markers/tenant', COLLECTIONS.markers.written),
    refused: { 'a chosen time': { readAt: new Date(4e12) }, 'an extra field': { typing: true } },
  },
  'a marker in another lease’s thread': {
    write: creating('threads/formerLease/markers/tenant', COLLECTIONS.markers.written),
    refused: { 'even a well-formed one': {} },
  },
};

describe.each(Object.entries(WRITES))('%s', (_, { write, accepted = {}, refused }) => {
  for (const [name, change] of Object.entries(accepted))
    test(`takes ${name}`, async () => expect(await write(change)).toBe(true));
  for (const [name, change] of Object.entries(refused))
    test(`refuses ${name}`, async () => expect(await write(change)).toBe(false));
});
