import {
  changeRentInput,
  createLeaseInput,
  endLeaseInput,
  extendLeaseInput,
  leaseInput,
  setLateFeeInput,
  settleDepositInput,
  voidInvoiceInput,
  waiveLateFeeInput,
} from '@doorsill/domain/schemas/leases.js';
import { assessLateFees } from '../../controllers/leases/assessLateFees.js';
import { cancelLease } from '../../controllers/leases/cancelLease.js';
import { changeRent } from '../../controllers/leases/changeRent.js';
import { closeLease } from '../../controllers/leases/closeLease.js';
import { createLease } from '../../controllers/leases/createLease.js';
import { endLease } from '../../controllers/leases/endLease.js';
import { extendLease } from '../../controllers/leases/extendLease.js';
import { setLateFee } from '../../controllers/leases/setLateFee.js';
import { settleDeposit } from '../../controllers/leases/settleDeposit.js';
import { voidInvoice } from '../../controllers/leases/voidInvoice.js';
import { waiveLateFee } from '../../controllers/leases/waiveLateFee.js';

export default {
  actions: {
    create: { access: 'landlord', input: createLeaseInput, run: createLease },
    changeRent: { access: 'landlord', input: changeRentInput, run: changeRent },
    extend: { access: 'landlord', input: extendLeaseInput, run: extendLease },
    end: { access: 'landlord', input: endLeaseInput, run: endLease },
    cancel: { access: 'landlord', input: leaseInput, run: cancelLease },
    voidInvoice: { access: 'landlord', input: voidInvoiceInput, run: voidInvoice },
    setLateFee: { access: 'landlord', input: setLateFeeInput, run: setLateFee },
    waiveLateFee: { access: 'landlord', input: waiveLateFeeInput, run: waiveLateFee },
    settleDeposit: { access: 'landlord', input: settleDepositInput, run: settleDeposit },
  },
  sweep: {
    lateFees: { collection: 'leases', dueField: 'lateFeeAt', run: assessLateFees },
    leaseEnds: { collection: 'leases', dueField: 'endsAt', run: closeLease },
  },
};
