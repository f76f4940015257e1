import { issueInvoices } from '../../controllers/ledger/issueInvoices.js';

export default {
  actions: {},
  sweep: { invoices: { collection: 'leases', dueField: 'nextInvoiceAt', run: issueInvoices } },
};
