import { addDays, type Day, daysBetween } from '../dates';

/** The Reserve Bank's classes of an account, from best to worst. */
export const ASSET_CLASSES = ['standard', 'sma_0', 'sma_1', 'sma_2', 'npa'] as const;
export type AssetClass = (typeof ASSET_CLASSES)[number];

export const NPA_AFTER_DAYS = 90;
export const NOTICE_DAYS = 3;
const WEEK = 7;

export function assetClassOf(daysOverdue: number): AssetClass {
  if (daysOverdue > NPA_AFTER_DAYS) return 'npa';
  if (daysOverdue > 60) return 'sma_2';
  if (daysOverdue > 30) return 'sma_1';
  return daysOverdue > 0 ? 'sma_0' : 'standard';
}

/** Reminders fall 3 days before a due date, on it, and weekly after. This is the first that follows `day`. */
export function nextReminderOn(dueOn: Day, day: Day): Day {
  const past = daysBetween(dueOn, day);
  if (past < -NOTICE_DAYS) return addDays(dueOn, -NOTICE_DAYS);
  return addDays(dueOn, (Math.floor(past / WEEK) + 1) * WEEK);
}

/** Nobody is chased at night. `time` is on a clock in India. */
export function isReminderHour(time: string): boolean {
  return time >= '08:00' && time < '19:00';
}
