import { STANDARD_FEES } from '@doorsill/domain/money/fees.js';

export const FEE_SCHEDULE_PATH = 'settings/feeSchedule';

/** The schedule in force, given the record at that path or null. */
export const feeScheduleFrom = (record) =>
  record ? { bank: record.bank, card: record.card } : STANDARD_FEES;
