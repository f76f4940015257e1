import { ChangeRentScreen } from './ChangeRentScreen';
import { EndLeaseScreen } from './EndLeaseScreen';
import { ExtendLeaseScreen } from './ExtendLeaseScreen';
import { InviteScreen } from './InviteScreen';
import { JoinLeaseScreen } from './JoinLeaseScreen';
import { LateFeeScreen } from './LateFeeScreen';
import { LeaseScreen } from './LeaseScreen';
import { LedgerScreen } from './LedgerScreen';
import { NewLeaseScreen } from './NewLeaseScreen';
import { ResendInviteScreen } from './ResendInviteScreen';
import { SettleDepositScreen } from './SettleDepositScreen';
import { VoidInvoiceScreen } from './VoidInvoiceScreen';
import { WaiveLateFeeScreen } from './WaiveLateFeeScreen';

export default {
  screens: {
    NewLease: NewLeaseScreen,
    Lease: LeaseScreen,
    Ledger: LedgerScreen,
    ChangeRent: ChangeRentScreen,
    ExtendLease: ExtendLeaseScreen,
    EndLease: EndLeaseScreen,
    VoidInvoice: VoidInvoiceScreen,
    LateFee: LateFeeScreen,
    WaiveLateFee: WaiveLateFeeScreen,
    SettleDeposit: SettleDepositScreen,
    ResendInvite: ResendInviteScreen,
    Invite: InviteScreen,
    JoinLease: JoinLeaseScreen,
  },
};
