import { reversePaymentInput } from '@doorsill/domain/schemas/ledger.js';
import { call } from '../../services/api';
import { useLeaseForm } from '../leases/useLeaseForm';

const question = () => ({
  title: 'Reverse this payment?',
  message: 'It stops counting as paid, and this can’t be undone.',
  confirmLabel: 'Yes, reverse it',
});

export const useReverseForm = (lease, payment) =>
  useLeaseForm(lease, {
    schema: reversePaymentInput,
    defaultValues: { paymentId: payment.id, reason: '' },
    question,
    save: (input) => call('ledger.reversePayment', input),
    done: 'The payment is reversed.',
  });
