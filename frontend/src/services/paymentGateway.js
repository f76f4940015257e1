import { adapters } from './adapters';

/**
 * PaymentGateway. Card and bank numbers are typed only into the processor's sheet, which these methods open.
 * - `previewFee(amountCents, method, { leaseId, invoiceId })`: the server's figures. With a null method they
 *   cannot be confirmed.
 * - `confirm(previewId)`: the payment, the same one however often it is called. It never retries by itself.
 * - `listMethods()`: the saved methods, checked against the processor.
 * - `addMethod(kind)`: the new method, or null if the sheet was closed. `kind` is where the sheet opens.
 * - `verifyMethod(method)`, `completeAction(payment.nextAction)`, `setUpPayouts()`: whether the sheet was finished.
 */
export const { paymentGateway } = adapters;
