// `open()` gives the `gateway` of a tenant who owes $1,500.00 on `leaseId`, that of their landlord, and
// `inSheet(name)`, which says what the user does in the next sheet: enter the test method of that name,
// `finish` any other form, or `close`.
import { expect, test } from 'vitest';

export function paymentGatewayContract(open) {
  async function given(methodName) {
    const rig = await open();
    rig.inSheet(methodName);
    const method = await rig.gateway.addMethod();
    return {
      ...rig,
      method,
      preview: () => rig.gateway.previewFee(150000, method, { leaseId: rig.leaseId }),
    };
  }

  test('previews the server’s fee, confirms once, and carries a bank’s extra check', async () => {
    const { gateway, preview, inSheet } = await given('checkedCard');
    const { id, feeCents, totalCents } = await preview();
    expect([feeCents, totalCents]).toEqual([4380, 154380]);

    const { confirmationNumber, nextAction } = await gateway.confirm(id);
    inSheet('close');
    expect(await gateway.completeAction(nextAction)).toBe(false);
    inSheet('finish');
    expect(await gateway.completeAction(nextAction)).toBe(true);
    expect(await gateway.confirm(id)).toMatchObject({ id, confirmationNumber });
  });

  test('adds, verifies and lists methods, and a closed sheet saves nothing', async () => {
    const { gateway, method, preview, inSheet } = await given('unverifiedBank');
    await expect(preview()).rejects.toMatchObject({ name: 'Refusal', reason: 'invalid' });
    inSheet('close');
    expect(await gateway.addMethod()).toBeNull();

    inSheet('finish');
    expect(await gateway.verifyMethod(method)).toBe(true);
    expect(await gateway.listMethods()).toMatchObject([{ id: method.id, kind: 'bank', status: 'ready' }]);
  });

  test('sets up payouts for a landlord alone', async () => {
    const { gateway, landlordGateway, inSheet } = await open();
    inSheet('finish');
    await expect(gateway.setUpPayouts()).rejects.toMatchObject({ reason: 'forbidden' });
    expect(await landlordGateway.setUpPayouts()).toBe(true);
  });
}
