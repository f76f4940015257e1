/* global expect, jest, test -- The app's interfaces run under Jest. */

const MESSAGE = {
  id: 'notice',
  title: 'February rent is due today',
  body: '$1,500.00 is due for Café & Söhne <A/B>.',
  data: { id: 'notice', link: { screen: 'Pay', params: { leaseId: 'lease' } } },
};

/**
 * The app's `Push`. `open()` gives a fresh adapter as `push`, and a `phone` to work it with: `allow(granted)`,
 * `send(token, message)` from the server, `tap(message)`, `now()`, and `tray()`, a list of `{ message, at }`.
 */
export function appPushContract(open) {
  async function registered() {
    const { push, phone } = await open();
    await phone.allow(true);
    return { push, phone, token: await push.register(), listener: jest.fn() };
  }

  test('gives the same token each time, and none without permission', async () => {
    const { push, phone, token } = await registered();
    expect(token).toMatch(/^\S+$/);
    expect(await push.register()).toBe(token);
    await phone.allow(false);
    expect(await push.register()).toBeNull();
  });

  test('hears the pushes for its own token, until it is stopped', async () => {
    const { push, phone, token, listener } = await registered();
    const stop = push.onReceive(listener);
    await phone.send('another-device', MESSAGE);
    await phone.send(token, MESSAGE);
    stop();
    await phone.send(token, MESSAGE);
    expect(listener.mock.calls).toEqual([[MESSAGE, { tapped: false }]]);
  });

  test('hands a tap from before the launch to the first listener only', async () => {
    const { push, phone, listener } = await registered();
    await phone.tap(MESSAGE);
    push.onReceive(listener)();
    push.onReceive(listener)();
    expect(listener.mock.calls).toEqual([[MESSAGE, { tapped: true }]]);
  });

  test('shows a message at once, or at its moment', async () => {
    const { push, phone } = await registered();
    const later = phone.now() + 90_000;
    await push.schedule(MESSAGE);
    await push.schedule(MESSAGE, later);
    expect(await phone.tray()).toEqual([
      { message: MESSAGE, at: phone.now() },
      { message: MESSAGE, at: later },
    ]);
  });
}
