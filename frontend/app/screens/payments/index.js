import { PaymentMethodsScreen } from './PaymentMethodsScreen';
import { PayoutsScreen } from './PayoutsScreen';
import { PayScreen } from './PayScreen';
import { ReceiptScreen } from './ReceiptScreen';

export default {
  screens: {
    Pay: PayScreen,
    Receipt: ReceiptScreen,
    PaymentMethods: PaymentMethodsScreen,
    Payouts: PayoutsScreen,
  },
};
