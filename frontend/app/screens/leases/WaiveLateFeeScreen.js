import { Loaded } from '../../../src/components';
import { FormField } from '../../../src/components/form';
import { FormScreen } from '../../../src/components/form/FormScreen';
import { useWaiverForm } from '../../../src/hooks/leases/useLateFeeForms';
import { InvoiceField } from './InvoiceField';
import { leaseFormScreen } from './leaseFormScreen';

function WaiveLateFeeForm({ bar, lease }) {
  const { form, fees } = useWaiverForm(lease);
  return (
    <FormScreen {...bar} form={form} submit={{ label: 'Waive fee' }}>
      <Loaded from={fees} what="the late fees" rows={2}>
        {(invoices) => (
          <FormField
            form={form}
            name="invoiceId"
            as={InvoiceField}
            label="Late fee"
            invoices={invoices}
            hint="Anything paid on it goes toward what else is owed, or becomes credit."
            whenNone="There is none to waive"
          />
        )}
      </Loaded>
    </FormScreen>
  );
}

export const WaiveLateFeeScreen = leaseFormScreen('Waive a late fee', WaiveLateFeeForm);
