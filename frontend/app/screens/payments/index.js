import { useLeaseCleanup } from '../../../src/hooks/roommates/useLeaseCleanup';
import { InviteTenantScreen } from '../roommates/InviteTenantScreen';
import { PaymentMethodsScreen } from './PaymentMethodsScreen';
import { PaymentRuleScreen } from './PaymentRuleScreen';
import { PayoutsScreen } from './PayoutsScreen';
import { PayScreen } from './PayScreen';
import { ReceiptScreen } from './ReceiptScreen';

export default {
  screens: {
    Pay: PayScreen,
    Receipt: ReceiptScreen,
    PaymentMethods: PaymentMethodsScreen,
    PaymentRule: PaymentRuleScreen,
    Payouts: PayoutsScreen,
    InviteTenant: InviteTenantScreen,
  },
  background: [useLeaseCleanup],
};
