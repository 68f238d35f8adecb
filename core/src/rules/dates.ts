import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addMonths as addCalendarMonths } from 'date-fns/addMonths';

/** A calendar date in India, `YYYY-MM-DD`. Two of them compare correctly as strings. */
export type Day = string;

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// India keeps one offset all year, so no zone data is needed, on the server or on a phone.
const INDIA_OFFSET = 5.5 * HOUR;

const utcDay = (time: number): Day => new Date(time).toISOString().slice(0, 10);

export function dayOf(moment: Date | string): Day {
  return utcDay(new Date(moment).getTime() + INDIA_OFFSET);
}

/** The time on a clock in India, `HH:MM`. */
export function clockTimeOf(moment: Date | string): string {
  return new Date(new Date(moment).getTime() + INDIA_OFFSET).toISOString().slice(11, 16);
}

/** The moment at which a clock in India shows `time` on `day`. */
export function momentOf(day: Day, time = '00:00'): Date {
  return new Date(`${day}T${time}:00+05:30`);
}

/** The first moment after `day`: whatever is due on that day is late from here on. */
export function endOf(day: Day): Date {
  return momentOf(addDays(day, 1));
}

export function after(moment: Date, milliseconds: number): Date {
  return new Date(moment.getTime() + milliseconds);
}

export function addDays(day: Day, days: number): Day {
  return utcDay(Date.parse(day) + days * DAY);
}

/** Held to the month's end: one month after 31 January is 28 February. */
export function addMonths(day: Day, months: number): Day {
  return utcDay(addCalendarMonths(new UTCDateMini(day), months).getTime());
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY;
}

/** `YYYY-MM`. */
export function monthOf(day: Day): string {
  return day.slice(0, 7);
}

export function isDay(text: string): boolean {
  const time = Date.parse(text);
  return /^20\d\d-\d\d-\d\d$/.test(text) && !Number.isNaN(time) && utcDay(time) === text;
}

/** April to March, as `2026-27`. */
export function financialYearOf(day: Day): string {
  const start = Number(day.slice(0, 4)) - (day.slice(5, 7) < '04' ? 1 : 0);
  return `${start}-${String(start + 1).slice(2)}`;
}
