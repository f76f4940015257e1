import { placeOf } from '@doorsill/domain/words.js';
import { useState } from 'react';
import { RadioRow, RowCard } from '../../../src/components';
import { FieldFrame, FormField, SelectField } from '../../../src/components/form';
import { FormScreen } from '../../../src/components/form/FormScreen';
import { CATEGORY_LOOKS, optionsOf, URGENCY_LOOKS } from '../../../src/config/repairs';
import { useNewRequest } from '../../../src/hooks/repairs/useNewRequest';
import { PhotosField } from './PhotosField';
import { WithCurrentLease } from './WithCurrentLease';

const TITLE = 'New request';

const CATEGORIES = optionsOf(CATEGORY_LOOKS).map(({ example, ...option }) => option);

function UrgencyField({ label, value, onChange }) {
  return (
    <FieldFrame label={label}>
      <RowCard role="radiogroup" aria-label={label}>
        {optionsOf(URGENCY_LOOKS).map(({ value: urgency, label: title, ...look }) => (
          <RadioRow
            key={urgency}
            {...look}
            title={title}
            chosen={urgency === value}
            onPress={() => onChange(urgency)}
          />
        ))}
      </RowCard>
    </FieldFrame>
  );
}

function RequestForm({ leaseInView, route, navigation }) {
  // A tapped notice can put another lease in view. The request stays with the one that it was begun for.
  const [lease] = useState(leaseInView);
  const { form, photos } = useNewRequest({
    leaseId: lease.id,
    category: route.params?.category,
    onQueued: () => navigation.navigate('Tabs', { screen: 'Repairs' }, { pop: true }),
  });
  const { example } = CATEGORY_LOOKS[form.watch('category')] ?? CATEGORY_LOOKS.plumbing;

  return (
    <FormScreen
      form={form}
      title={TITLE}
      subtitle={placeOf(lease)}
      offlineNote="Your request is sent once you’re back online."
      submit={{ label: 'Submit request', disabled: photos.busy }}
    >
      <FormField form={form} name="category" as={SelectField} label="Category" options={CATEGORIES} />
      <FormField form={form} name="title" label="Title" placeholder={`For example: ${example}`} />
      <FormField
        form={form}
        name="description"
        label="Description (optional)"
        placeholder="Where is it, when did it start, and when can someone come in?"
        multiline
      />
      <FormField form={form} name="photoKeys" as={PhotosField} {...photos} />
      <FormField form={form} name="urgency" as={UrgencyField} label="Urgency" />
    </FormScreen>
  );
}

export const NewRequestScreen = (props) => (
  <WithCurrentLease title={TITLE}>
    {(lease) => <RequestForm leaseInView={lease} {...props} />}
  </WithCurrentLease>
);
