import {
  chargeForm,
  creditForm,
  entryInput,
  recordPaymentForm,
  refundForm,
  reversePaymentInput,
  withNewId,
} from '@doorsill/domain/schemas/ledger.js';
import { addCharge } from '../../controllers/ledger/addCharge.js';
import { addCredit } from '../../controllers/ledger/addCredit.js';
import { issueInvoices } from '../../controllers/ledger/issueInvoices.js';
import { recordPayment } from '../../controllers/ledger/recordPayment.js';
import { refundPayment } from '../../controllers/ledger/refundPayment.js';
import { reversePayment } from '../../controllers/ledger/reversePayment.js';
import { showPayment } from '../../controllers/ledger/showPayment.js';

export default {
  actions: {
    payment: { access: 'landlord', input: entryInput, run: showPayment },
    recordPayment: { access: 'landlord', input: withNewId(recordPaymentForm), run: recordPayment },
    reversePayment: { access: 'landlord', input: reversePaymentInput, run: reversePayment },
    refund: { access: 'landlord', input: withNewId(refundForm), run: refundPayment },
    addCharge: { access: 'landlord', input: withNewId(chargeForm), run: addCharge },
    addCredit: { access: 'landlord', input: withNewId(creditForm), run: addCredit },
  },
  sweep: { invoices: { collection: 'leases', dueField: 'nextInvoiceAt', run: issueInvoices } },
};
