import { useState } from 'react';
import { Fact } from '../../../src/components';
import { AmountField, DateField, FormField, TileGrid } from '../../../src/components/form';
import { FormScreen } from '../../../src/components/form/FormScreen';
import { ENTRY_LOOKS } from '../../../src/config/entryLooks';
import { useChargeForm } from '../../../src/hooks/ledger/useChargeForm';
import { leaseFormScreen } from '../leases/leaseFormScreen';
import { WhatHappensNext } from '../leases/WhatHappensNext';
import { BalanceAfter } from './BalanceAfter';

const KINDS = {
  charge: {
    label: 'Charge',
    example: 'Such as water or parking',
    note: 'It is billed once, as an invoice of its own. Autopay never takes a one-off charge.',
  },
  credit: {
    label: 'Credit',
    example: 'Such as a repair they paid for',
    note: 'It comes off what is owed now, and any rest off the next invoice. No money moves.',
  },
};

const OPTIONS = Object.entries(KINDS).map(([value, { label }]) => ({ value, label, ...ENTRY_LOOKS[value] }));

function AddChargeForm({ bar, lease }) {
  const [kind, setKind] = useState('charge');
  const { form, dates, owedAfterCents } = useChargeForm(lease, kind);
  const { example, note } = KINDS[kind];

  return (
    <FormScreen {...bar} form={form} submit={{ label: `Add ${kind}` }}>
      <TileGrid label="Charge or credit" options={OPTIONS} columns={2} value={kind} onChange={setKind} />
      <FormField form={form} name="amountCents" as={AmountField} label="Amount" large />
      <FormField form={form} name="label" label="What it is for" placeholder={example} />
      {kind === 'charge' && <FormField form={form} name="dueDate" as={DateField} label="Due on" {...dates} />}
      {form.input && (
        <WhatHappensNext note={note}>
          <Fact
            label={lease.creditCents > 0 ? 'In credit now' : 'Owed now'}
            cents={lease.creditCents || lease.balanceCents}
          />
          <BalanceAfter owedCents={owedAfterCents} />
        </WhatHappensNext>
      )}
    </FormScreen>
  );
}

export const AddChargeScreen = leaseFormScreen('Charge or credit', AddChargeForm);
