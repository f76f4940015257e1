export default { Invoice: { path: 'invoices/:invoiceId' } };
