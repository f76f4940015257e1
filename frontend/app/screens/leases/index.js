import { ChangeRentScreen } from './ChangeRentScreen';
import { EndLeaseScreen } from './EndLeaseScreen';
import { ExtendLeaseScreen } from './ExtendLeaseScreen';
import { InviteScreen } from './InviteScreen';
import { JoinLeaseScreen } from './JoinLeaseScreen';
import { LeaseScreen } from './LeaseScreen';
import { LedgerScreen } from './LedgerScreen';
import { NewLeaseScreen } from './NewLeaseScreen';
import { ResendInviteScreen } from './ResendInviteScreen';
import { VoidInvoiceScreen } from './VoidInvoiceScreen';

export default {
  screens: {
    NewLease: NewLeaseScreen,
    Lease: LeaseScreen,
    Ledger: LedgerScreen,
    ChangeRent: ChangeRentScreen,
    ExtendLease: ExtendLeaseScreen,
    EndLease: EndLeaseScreen,
    VoidInvoice: VoidInvoiceScreen,
    ResendInvite: ResendInviteScreen,
    Invite: InviteScreen,
    JoinLease: JoinLeaseScreen,
  },
};
