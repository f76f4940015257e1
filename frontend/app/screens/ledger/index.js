import { AddChargeScreen } from './AddChargeScreen';
import { LedgerEntryScreen } from './LedgerEntryScreen';
import { RecordPaymentScreen } from './RecordPaymentScreen';
import { RefundScreen } from './RefundScreen';
import { ReversePaymentScreen } from './ReversePaymentScreen';

export default {
  screens: {
    RecordPayment: RecordPaymentScreen,
    AddCharge: AddChargeScreen,
    LedgerEntry: LedgerEntryScreen,
    Refund: RefundScreen,
    ReversePayment: ReversePaymentScreen,
  },
};
