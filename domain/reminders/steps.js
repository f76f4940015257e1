/** An invoice's reminders, in order, by their distance in days from its due date. */
export const DAYS_FROM_DUE = { three_days: -3, one_day: -1, due_day: 0, late_alert: 1 };

export const LATE_ALERT = 'late_alert';

/** The reminder that a landlord sends by hand, which has no day of its own. */
export const BY_HAND = 'by_hand';
