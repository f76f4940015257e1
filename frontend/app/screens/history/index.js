import { InvoiceScreen } from './InvoiceScreen';
import { PaymentsScreen } from './PaymentsScreen';

export default { screens: { Payments: PaymentsScreen, Invoice: InvoiceScreen } };
