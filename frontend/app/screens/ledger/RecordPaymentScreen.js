import { formatDate } from '@doorsill/domain/calendar/format.js';
import { isDeposit } from '@doorsill/domain/ledger/deposit.js';
import { unpaidCents } from '@doorsill/domain/ledger/invoices.js';
import { nameOf } from '@doorsill/domain/messages/people.js';
import { formatMoney } from '@doorsill/domain/money/format.js';
import { OUTSIDE_METHODS } from '@doorsill/domain/payments/recorded.js';
import { Banner, Fact } from '../../../src/components';
import { AmountField, DateField, FormField, SelectField, TileField } from '../../../src/components/form';
import { FormScreen } from '../../../src/components/form/FormScreen';
import { methodIcon } from '../../../src/config/methodKinds';
import { useRecordForm } from '../../../src/hooks/ledger/useRecordForm';
import { leaseFormScreen } from '../leases/leaseFormScreen';
import { WhatHappensNext } from '../leases/WhatHappensNext';
import { BalanceAfter } from './BalanceAfter';
import { RevisionNotice } from './RevisionNotice';
import { RowsField } from './RowsField';

const METHODS = Object.entries(OUTSIDE_METHODS).map(([value, label]) => ({
  value,
  label,
  icon: methodIcon(value),
}));

const USUAL_ORDER = {
  value: '',
  label: 'What is due first',
  detail: 'Rent, then other charges, oldest first',
};

function TowardField({ invoices, value, onChange, ...field }) {
  const options = invoices.map((invoice) => ({
    value: invoice.id,
    label: invoice.label,
    detail: `${formatMoney(unpaidCents(invoice))} · due ${formatDate(invoice.dueDate, 'medium')}`,
  }));
  return (
    <SelectField
      {...field}
      options={[USUAL_ORDER, ...options]}
      value={value ?? ''}
      onChange={(id) => onChange(id || null)}
    />
  );
}

function Outlook({ lease, plan, amountCents }) {
  const receipt =
    lease.tenantIds.length > 0 ? 'Your tenant gets a receipt.' : 'Open it in the ledger to share a receipt.';
  return (
    <WhatHappensNext note={`There is no fee. ${receipt}`}>
      {plan.allocations.map((part) => (
        <Fact
          key={part.invoiceId}
          label={isDeposit(part) ? 'Held as the deposit' : `Paid toward ${part.label}`}
          cents={part.cents}
        />
      ))}
      <BalanceAfter owedCents={lease.balanceCents - lease.creditCents - amountCents} />
    </WhatHappensNext>
  );
}

function RecordPaymentForm({ bar, lease }) {
  const { form, dates, plan } = useRecordForm(lease);
  const { tenantIds, openInvoices, inFlightCents } = lease;
  const payers = tenantIds.map((value) => ({ value, title: nameOf(lease, value), icon: 'person-outline' }));

  return (
    <FormScreen {...bar} form={form} submit={{ label: 'Record payment' }}>
      {inFlightCents > 0 && (
        <Banner
          tone="waiting"
          title={`${formatMoney(inFlightCents)} is already on its way.`}
          message="It was sent in Doorsill and will count by itself. Record only money that reached you another way."
        />
      )}
      <FormField form={form} name="amountCents" as={AmountField} label="Amount" large />
      {payers.length > 1 && (
        <FormField form={form} name="payerId" as={RowsField} label="Paid by" options={payers} />
      )}
      <FormField form={form} name="method" as={TileField} label="Paid with" options={METHODS} />
      <FormField form={form} name="date" as={DateField} label="Received on" {...dates} />
      {plan && <RevisionNotice lease={lease} date={form.input.date} />}
      {openInvoices.length > 1 && (
        <FormField
          form={form}
          name="invoiceId"
          as={TowardField}
          label="Put it toward"
          invoices={openInvoices}
        />
      )}
      <FormField
        form={form}
        name="note"
        label="Note"
        placeholder="Such as the check’s number"
        hint="Optional. It goes on the receipt."
      />
      {plan && <Outlook lease={lease} plan={plan} amountCents={form.input.amountCents} />}
    </FormScreen>
  );
}

export const RecordPaymentScreen = leaseFormScreen('Record a payment', RecordPaymentForm);
