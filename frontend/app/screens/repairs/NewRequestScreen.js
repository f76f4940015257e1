import { placeOf } from '@doorsill/domain/words.js';
import { Banner, Button, RadioRow, RowCard, Screen } from '../../../src/components';
import { FieldFrame, FormField, SelectField } from '../../../src/components/form';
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

function RequestForm({ lease, route, navigation }) {
  const { form, photos } = useNewRequest({
    leaseId: lease.id,
    category: route.params?.category,
    onQueued: () => navigation.navigate('Tabs', { screen: 'Repairs' }, { pop: true }),
  });
  const [category, urgency] = form.watch(['category', 'urgency']);
  const { example } = CATEGORY_LOOKS[category] ?? CATEGORY_LOOKS.plumbing;

  return (
    <Screen
      title={TITLE}
      subtitle={placeOf(lease)}
      offlineNote="Your request is sent once you’re back online."
      footer={
        <>
          {urgency === 'urgent' && (
            <Banner
              tone="waiting"
              icon="call-outline"
              message="For a fire, a gas smell or danger to anyone, call 911 first."
            />
          )}
          <Banner tone="bad" message={form.problem} />
          <Button label="Submit request" busy={form.busy} disabled={photos.busy} onPress={form.submit} />
        </>
      }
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
    </Screen>
  );
}

export const NewRequestScreen = (props) => (
  <WithCurrentLease title={TITLE}>{(lease) => <RequestForm lease={lease} {...props} />}</WithCurrentLease>
);
