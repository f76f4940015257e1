import { confirmInput, paymentInput, previewInput } from '@doorsill/domain/schemas/payments.js';
import { cancelPayment } from '../../controllers/payments/cancelPayment.js';
import { confirmPayment } from '../../controllers/payments/confirmPayment.js';
import { findOutcome } from '../../controllers/payments/findOutcome.js';
import { followUpPayment } from '../../controllers/payments/followUpPayment.js';
import { previewPayment } from '../../controllers/payments/previewPayment.js';
import { receiveProcessorEvent } from '../../controllers/payments/receiveProcessorEvent.js';

export default {
  actions: {
    preview: { input: previewInput, run: previewPayment },
    confirm: { input: confirmInput, run: confirmPayment },
    outcome: { input: paymentInput, run: findOutcome },
    cancel: { input: paymentInput, run: cancelPayment },
  },
  webhooks: { processorWebhook: receiveProcessorEvent },
  sweep: { payments: { collection: 'payments', dueField: 'checkAt', run: followUpPayment } },
};
