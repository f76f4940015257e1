import { daysBetween, daysIn, monthOf } from '@doorsill/domain/calendar/dates.js';
import { formatDate } from '@doorsill/domain/calendar/format.js';
import { INVITE_DAYS } from '@doorsill/domain/invites/validity.js';
import { lastDueDateBy } from '@doorsill/domain/leases/endDates.js';
import { formatDays } from '@doorsill/domain/leases/openingInvoices.js';
import { dueDateAfter, runsUntil } from '@doorsill/domain/leases/rentSchedule.js';
import { formatMoney } from '@doorsill/domain/money/format.js';
import { counted, ordinalDay, placeOf } from '@doorsill/domain/words.js';
import { Fact, RowCard, SwitchRow } from '../../../src/components';
import { AmountField, DateField, FieldPair, FormField } from '../../../src/components/form';
import { FormScreen } from '../../../src/components/form/FormScreen';
import { WhenLoaded } from '../../../src/components/WhenLoaded';
import { useNewLeaseForm, usePlace } from '../../../src/hooks/leases/useNewLease';
import { LeasePdfField } from '../documents/LeasePdfField';
import { ContactField, DueDayField } from './fields';
import { WhatHappensNext } from './WhatHappensNext';

const TITLE = 'New lease';

function describeDays({ from, to, invoice }) {
  if (invoice.kind === 'rent') return 'The month under way';
  const days = daysBetween(from, to) + 1;
  return monthOf(from) === monthOf(to) ? `${days} of ${daysIn(monthOf(from))} days` : counted(days, 'day');
}

const EarlierDaysField = ({ days, value, onChange }) => (
  <RowCard>
    <SwitchRow
      title={`Also bill ${formatDays(days)}`}
      detail={`${describeDays(days)} · ${formatMoney(days.invoice.amountCents)}`}
      value={value}
      onChange={onChange}
    />
  </RowCard>
);

function Outlook({ terms, invoices, earlierDays, billEarlierDays }) {
  const { rentCents, dueDay, endDate } = terms;
  const first = invoices.at(-1);
  const recurs = runsUntil(terms, dueDateAfter(first.dueDate, dueDay));
  const notes = [
    earlierDays && !billEarlierDays && `${formatDays(earlierDays)} won’t be billed.`,
    recurs && endDate && `The last rent is due ${formatDate(lastDueDateBy(endDate, dueDay), 'medium')}.`,
    `The invite is good for ${INVITE_DAYS} days.`,
  ];
  const nameOf = (invoice) => (invoices.length > 1 ? invoice.label : `${recurs ? 'First' : 'Only'} invoice`);

  return (
    <WhatHappensNext note={notes.filter(Boolean).join('\n')}>
      {invoices.map((invoice) => (
        <Fact
          key={invoice.dueDate}
          label={`${nameOf(invoice)}, due ${formatDate(invoice.dueDate)}`}
          cents={invoice.amountCents}
        />
      ))}
      {recurs && <Fact label={`Then on the ${ordinalDay(dueDay)} of each month`} cents={rentCents} />}
    </WhatHappensNext>
  );
}

function NewLeaseForm({ property, unit }) {
  const { form, outlook } = useNewLeaseForm({ property, unit });
  const place = placeOf({ propertyName: property.name, unitLabel: unit.label });
  return (
    <FormScreen title={TITLE} subtitle={place} form={form} submit={{ label: 'Save and send invite' }}>
      <FieldPair>
        <FormField form={form} name="rentCents" as={AmountField} label="Monthly rent" />
        <FormField form={form} name="dueDay" as={DueDayField} label="Due day" />
      </FieldPair>
      <FieldPair>
        <FormField form={form} name="startDate" as={DateField} label="Start date" />
        <FormField form={form} name="endDate" as={DateField} label="End date" optional />
      </FieldPair>
      {outlook?.earlierDays && (
        <FormField form={form} name="billEarlierDays" as={EarlierDaysField} days={outlook.earlierDays} />
      )}
      <ContactField form={form} />
      <FormField form={form} name="pdf" as={LeasePdfField} />
      {outlook ? (
        <Outlook {...outlook} />
      ) : (
        <WhatHappensNext note="Enter the rent and dates to see the first invoice before you save." />
      )}
    </FormScreen>
  );
}

export function NewLeaseScreen({ route }) {
  return (
    <WhenLoaded title={TITLE} from={usePlace(route.params)} what="this unit">
      {(place) => <NewLeaseForm key={place.unit.id} {...place} />}
    </WhenLoaded>
  );
}
