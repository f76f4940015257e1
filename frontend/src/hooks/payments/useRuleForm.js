import { paymentRuleInput } from '@doorsill/domain/schemas/payments.js';
import { setPaymentRule } from '../../stores/payments/commands';
import { useLeaseForm } from '../leases/useLeaseForm';

export const useRuleForm = (lease) =>
  useLeaseForm(lease, {
    schema: paymentRuleInput,
    defaultValues: lease.paymentRule ?? { mode: 'any', reason: '' },
    save: setPaymentRule,
    done: 'Saved.',
  });
