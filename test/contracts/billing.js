import { expect, test } from 'vitest';

const FREE = { propertyLimit: 3, activeUntil: null };

/**
 * What the app needs of a `Billing` adapter. `open()` gives `{ billing, userId, endNextPurchase(outcome),
 * entitlement() }` for a landlord who has bought nothing. `entitlement` reads the server's record, if any.
 */
export function billingContract(open) {
  test('the plan has a title, a price, a period and a size', async () => {
    const { billing } = await open();
    expect(await billing.getPlan()).toEqual({
      title: expect.any(String),
      priceText: expect.stringMatching(/\d/),
      period: expect.stringMatching(/^(month|year)$/),
      propertyLimit: expect.any(Number),
    });
  });

  test('a purchase gives the size that was offered, as the server recorded it, and restoring adds nothing', async () => {
    const { billing, userId, entitlement } = await open();
    expect(await billing.restore({ userId })).toMatchObject(FREE);

    const granted = await billing.purchase({ userId });
    expect(granted.propertyLimit).toBe((await billing.getPlan()).propertyLimit);
    expect(await entitlement()).toMatchObject(granted);
    expect(await billing.restore({ userId })).toEqual(granted);
  });

  test.each(['cancelled', 'failed', 'pending'])(
    'a %s purchase says so and leaves the limit at 3',
    async (reason) => {
      const { billing, userId, endNextPurchase, entitlement } = await open();
      await endNextPurchase(reason);
      await expect(billing.purchase({ userId })).rejects.toMatchObject({ name: 'Refusal', reason });
      expect((await entitlement()) ?? FREE).toMatchObject(FREE);
    },
  );
}
