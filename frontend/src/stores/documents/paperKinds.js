import { authorizationPaper } from '@doorsill/domain/papers/authorization.js';
import { depositStatementPaper } from '@doorsill/domain/papers/depositStatement.js';
import { invoicePaper } from '@doorsill/domain/papers/invoice.js';
import { invoiceById } from '../history/sources';
import { fetchStatementPaper } from '../landlord/statements';

/**
 * How a filed document is drawn, by the `type` of its `source`. `records(source)`, if there is one, names what
 * to read as `data`. `paper({ source, data, lease, uid, today }, onProgress)` gives the paper or resolves to it.
 */
export const PAPER_KINDS = {
  invoice: {
    records: ({ invoiceId }) => invoiceById(invoiceId),
    paper: ({ data, lease, today }) => invoicePaper({ invoice: data, lease, today }),
  },
  statement: { paper: fetchStatementPaper },
  authorization: { paper: authorizationPaper },
  deposit: { paper: depositStatementPaper },
};
