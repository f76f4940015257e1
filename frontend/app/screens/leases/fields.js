import { ordinalDay } from '@doorsill/domain/words.js';
import { useState } from 'react';
import { Card, Icon, Sheet, Text } from '../../../src/components';
import { DayGrid, FormField, PickerField } from '../../../src/components/form';

export function DueDayField({ label, error, value, onChange }) {
  const [open, setOpen] = useState(false);

  function pick(day) {
    onChange(day);
    setOpen(false);
  }

  return (
    <>
      <PickerField
        label={label}
        error={error}
        text={ordinalDay(value)}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={label} onClose={() => setOpen(false)}>
        <Card>
          <DayGrid label={label} value={value} onChange={pick} />
          <Text variant="caption">Up to the 28th, so that every month has the day.</Text>
        </Card>
      </Sheet>
    </>
  );
}

export const ContactField = ({ form, hint }) => (
  <FormField
    form={form}
    name="contact"
    label="Tenant email or phone"
    hint={hint}
    placeholder="tenant@example.com"
    inputMode="email"
    autoCapitalize="none"
    autoCorrect={false}
    autoComplete="off"
    enterKeyHint="done"
    trailing={<Icon name="mail-outline" tone="soft" />}
  />
);
