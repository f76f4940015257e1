import { describe } from 'vitest';
import { createGateway } from '../../../dev/app/processor/gateway.js';
import { givenLease } from '../../../dev/scenarios/leases.js';
import { enterTestNumber, testBankDetails } from '../../../dev/scenarios/payments.js';
import { createLocalClock } from '../../../dev/services/clock.js';
import { createLocalProcessor } from '../../../dev/services/processor/index.js';
import { TEST_DEPOSIT_CODE } from '../../../dev/services/processor/testNumbers.js';
import { paymentGatewayContract } from '../../contracts/paymentGateway.js';
import { processorContract } from '../../contracts/processor.js';
import { openWorld } from '../../support/openWorld.js';

describe('the local processor', () => {
  processorContract(() => {
    const requests = [];
    const callWebhook = (_name, request) => requests.push(request);
    const processor = createLocalProcessor({
      state: {},
      clock: createLocalClock({ state: {} }),
      callWebhook,
    });
    return {
      processor,
      enter: (clientSecret, name) => enterTestNumber(processor, clientSecret, name),
      settle: processor.settle,
      bounce: processor.fail,
      webhooks: () => requests,
    };
  });
});

describe('the local PaymentGateway', () => {
  paymentGatewayContract(async () => {
    const world = openWorld();
    const { processor } = world.services;
    const { tenant, landlord, leaseId } = await givenLease(world);
    let intent;

    function present({ form, clientSecret, methodId }) {
      if (intent === 'close') return null;
      if (form === 'check') return processor.answerCheck(clientSecret, { approved: true });
      if (form === 'deposit')
        return processor.enterDepositCode(clientSecret, { methodId, code: TEST_DEPOSIT_CODE });
      if (form === 'payouts') return processor.enterPayoutDetails(clientSecret, testBankDetails('bank'));
      return enterTestNumber(processor, clientSecret, intent);
    }

    return {
      leaseId,
      gateway: createGateway(tenant, present),
      landlordGateway: createGateway(landlord, present),
      inSheet: (name) => (intent = name),
    };
  });
});
