import { call } from '../../services/api';
import { paymentGateway } from '../../services/paymentGateway';

export const previewFee = (...terms) => paymentGateway.previewFee(...terms);

export const refreshPayment = (paymentId) => call('payments.outcome', { paymentId });

export const cancelPayment = (paymentId) => call('payments.cancel', { paymentId });

export async function answerBankCheck({ id, nextAction }) {
  if (await paymentGateway.completeAction(nextAction)) await refreshPayment(id);
}

export const addMethod = (kind) => paymentGateway.addMethod(kind);

export const refreshMethods = () => paymentGateway.listMethods();

export async function verifyMethod(method) {
  const finished = await paymentGateway.verifyMethod(method);
  if (finished) await refreshMethods();
  return finished;
}

export const setDefaultMethod = ({ id }) => call('methods.setDefault', { methodId: id });

export const removeMethod = ({ id }) => call('methods.remove', { methodId: id });

/** Gives the account's new state, or null if the sheet was closed. */
export const setUpPayouts = async () =>
  (await paymentGateway.setUpPayouts()) ? call('payouts.refresh') : null;

export const setPaymentRule = (input) => call('payments.setRule', input);
