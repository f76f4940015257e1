import { expect, test } from 'vitest';

/**
 * What the server needs of a store adapter. `open()` gives `{ store, now(), buy(buyerId), buyPending(buyerId),
 * change(storeId, what) }`. Buying gives a receipt. `change` makes the store `approve`, `decline`, `renew`,
 * `cancel` or `lapse` a purchase, and gives the notification that the store sends of it.
 */
export function storeContract(open) {
  async function bought(how = 'buy') {
    const harness = await open();
    const identity = await harness.store.verifyReceipt(await harness[how]('buyer'));
    return {
      ...harness,
      identity,
      read: () => harness.store.getPurchase(identity.storeId),
      apply: (what) => harness.change(identity.storeId, what),
    };
  }

  test('a receipt names its purchase and its buyer, and a made-up one names nothing', async () => {
    const { store, identity, read, now } = await bought();
    expect(identity).toEqual({ storeId: expect.any(String), buyerId: 'buyer' });
    expect(await store.verifyReceipt('made-up')).toBeNull();

    const purchase = await read();
    expect(purchase).toMatchObject({ status: 'active', renews: true });
    expect(purchase.propertyLimit).toBeGreaterThan(3);
    expect(purchase.activeUntil).toBeGreaterThan(await now());
  });

  test('a purchase keeps its id through renewal, cancellation and lapse', async () => {
    const { read, apply, now } = await bought();
    const first = await read();

    await apply('renew');
    const { activeUntil } = await read();
    expect(activeUntil).toBeGreaterThan(first.activeUntil);

    await apply('cancel');
    expect(await read()).toMatchObject({ status: 'active', renews: false, activeUntil });

    await apply('lapse');
    expect((await read()).status).toBe('lapsed');
    expect((await read()).activeUntil).toBeLessThanOrEqual(await now());
  });

  test.each([
    ['approve', { status: 'active', activeUntil: expect.any(Number) }],
    ['decline', { status: 'declined', activeUntil: null }],
  ])('a pending purchase is unpaid until the store decides to %s it', async (what, outcome) => {
    const { read, apply } = await bought('buyPending');
    expect(await read()).toMatchObject({ status: 'pending', activeUntil: null });
    await apply(what);
    expect(await read()).toMatchObject(outcome);
  });

  test('a notification is read only as the store sent it', async () => {
    const { store, identity, apply } = await bought();
    const notification = await apply('cancel');
    expect(await store.readNotification(notification)).toEqual(identity);
    expect(
      await store.readNotification({ ...notification, body: notification.body.toUpperCase() }),
    ).toBeNull();
    expect(await store.readNotification({ body: '', headers: {} })).toBeNull();
  });
}
