import { placeOf } from '@doorsill/domain/words.js';
import { useState } from 'react';
import { LinkButton, Sheet } from '../../../src/components';
import { useTodaysReminder } from '../../../src/hooks/notices/useReminders';
import { ReminderDetails } from './ReminderDetails';

const LOOKS = {
  ready: { label: 'Send a reminder', icon: 'notifications-outline' },
  sent: { label: 'Reminded today', icon: 'checkmark-circle', tone: 'good' },
  held: { label: 'Reminder scheduled', icon: 'time', tone: 'underWay' },
};

/** Opens a sheet in which a landlord sends a late lease a reminder, and sees those that went out. */
export function RemindButton({ lease, style }) {
  const [open, setOpen] = useState(false);
  const look = LOOKS[useTodaysReminder(lease) ?? 'ready'];
  return (
    <>
      <LinkButton
        {...look}
        aria-label={`${look.label}, ${placeOf(lease)}`}
        onPress={() => setOpen(true)}
        style={style}
      />
      <Sheet title="Reminders" visible={open} onClose={() => setOpen(false)}>
        <ReminderDetails lease={lease} />
      </Sheet>
    </>
  );
}
