import { Refusal } from '@doorsill/domain/refusal.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { call } from '../../services/api';
import { forgetMedia, uploadMedia } from '../../services/mediaStore';
import { noReply } from '../../utils/errors';
import { eraseAccountData, openAccountData, openDeviceData } from '../accountData';
import { connectionStore } from '../connection';
import { startCourier } from './courier';
import { activityStore, discardItem, enqueue, outboxStore, retryItem } from './outbox';

jest.mock('../../services/api', () => ({ call: jest.fn() }));
jest.mock('../../services/mediaStore', () => ({ uploadMedia: jest.fn(), forgetMedia: jest.fn() }));

const pass = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);
const add = (id, fields) => enqueue({ id, kind: 'request', leaseId: 'lease', input: { id }, ...fields });
const tried = () => call.mock.calls.map(([, { id }]) => id);
const left = () => outboxStore.getState().items.map(({ id, refusal }) => refusal ?? id);
const never = () => new Promise(() => {});

let stop;

beforeEach(async () => {
  jest.useFakeTimers();
  [call, uploadMedia, forgetMedia].forEach((mock) => mock.mockReset());
  connectionStore.setState({ linked: true, answering: true });
  await eraseAccountData();
  await openAccountData('maya');
  stop = startCourier();
});

afterEach(() => stop());

test('a payment cannot enter', async () => {
  await expect(add('a', { kind: 'payment' })).rejects.toThrow('cannot wait in the outbox');
  expect(left()).toEqual([]);
});

test('an item that cannot be saved is not sent', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));
  await expect(add('a')).rejects.toThrow('no room');
  await pass();
  expect([tried(), left()]).toEqual([[], []]);
});

test('silence is retried after ever longer pauses, and nothing overtakes', async () => {
  call.mockRejectedValue(noReply());
  await add('a');
  await add('b');

  for (const seconds of [1, 2, 4, 8, 16, 30, 30]) {
    const before = tried().length;
    [false, true].forEach((answering) => connectionStore.setState({ answering }));
    await pass(seconds * 1000 - 1);
    expect(tried()).toHaveLength(before);
    await pass(1);
    expect(tried()).toEqual(Array(before + 1).fill('a'));
  }

  call.mockReset();
  [false, true].forEach((linked) => connectionStore.setState({ linked }));
  await pass();
  expect([tried(), left()]).toEqual([['a', 'b'], []]);
});

test('a refused item lets the rest by, and waits to be retried or discarded', async () => {
  const refusal = new Refusal('lease_ended', 'No.');
  call.mockRejectedValueOnce(refusal).mockRejectedValueOnce(refusal);
  await Promise.all([add('a'), add('b', { fileKeys: ['photo'] }), add('c')]);
  await pass(60_000);
  expect([tried(), left()]).toEqual([
    ['a', 'b', 'c'],
    ['No.', 'No.'],
  ]);

  await Promise.all([retryItem('a'), discardItem('b')]);
  await pass();
  expect([tried(), left()]).toEqual([['a', 'b', 'c', 'a'], []]);
  expect(forgetMedia.mock.calls[0][0]).toBe('photo');
});

test('an item that keeps failing on the server is set aside', async () => {
  call.mockImplementation(
    async (_action, { id }) => id === 'a' && Promise.reject(new Refusal('server', 'Our fault.')),
  );
  await Promise.all([add('a'), add('b')]);
  await pass(60_000);
  expect([tried().join(''), left()]).toEqual(['aaaaab', ['Our fault.']]);
});

test('a restart goes on from the file that it had reached', async () => {
  uploadMedia.mockResolvedValueOnce().mockImplementationOnce((_key, onProgress) => never(onProgress(0.5)));
  await add('a', { fileKeys: ['one', 'two'] });
  await pass();
  expect(activityStore.getState().a).toEqual({ state: 'sending', progress: 0.75 });

  stop();
  await openDeviceData();
  stop = startCourier();
  await pass();

  expect(uploadMedia.mock.calls.map(([key]) => key)).toEqual(['one', 'two', 'two']);
  expect([tried(), left()]).toEqual([['a'], []]);
});

test('a long upload holds up no request', async () => {
  uploadMedia.mockImplementation(never);
  await add('lease', { kind: 'upload', fileKeys: ['pdf'] });
  await add('a');
  await pass();
  expect([tried(), left()]).toEqual([['a'], ['lease']]);
});

test('what one user left is never sent as the next', async () => {
  let finishUpload;
  uploadMedia.mockReturnValue(new Promise((resolve) => (finishUpload = resolve)));
  await add('a', { fileKeys: ['photo'] });

  stop();
  await openAccountData('rosa');
  stop = startCourier();
  finishUpload();
  await pass();

  expect([tried(), left()]).toEqual([[], []]);
});
