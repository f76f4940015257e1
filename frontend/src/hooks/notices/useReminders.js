import { MINUTE } from '@doorsill/domain/durations.js';
import { arrearsOf, reminderObstacle, wasRemindedToday } from '@doorsill/domain/reminders/arrears.js';
import { useState } from 'react';
import { sendReminder } from '../../stores/notices/commands';
import { remindersSentFor } from '../../stores/notices/sources';
import { messageFor } from '../../utils/errors';
import { useNow, useToday } from '../useClock';
import { useRecords } from '../useRecords';
import { useTask } from '../useTask';

const CLOCK_SLACK = 5 * MINUTE;

/** What became of the landlord's reminder for today: `sent`, `held` until the morning, or null. */
export function useTodaysReminder(lease) {
  const now = useNow();
  const today = useToday(lease.timeZone);
  if (!wasRemindedToday(lease, today)) return null;
  return lease.remindedAt > now + CLOCK_SLACK ? 'held' : 'sent';
}

/** What a landlord can send for a lease, and what has gone out so far. */
export function useReminders(lease) {
  const today = useToday(lease.timeZone);
  const [problem, setProblem] = useState(null);
  const [send, busy] = useTask(
    () => {
      setProblem(null);
      return sendReminder(lease.id);
    },
    (error) => setProblem(messageFor(error)),
  );

  return {
    arrears: arrearsOf(lease, today),
    obstacle: reminderObstacle(lease, today),
    history: useRecords(remindersSentFor(lease.id), lease.remindedAt),
    send,
    busy,
    problem,
  };
}
