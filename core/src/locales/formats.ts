import type { i18n as I18n } from 'i18next';
import { clockTimeOf, dayOf } from '../rules/dates';
import { type Figure, shortDecimal } from '../rules/decimal';
import { rupees } from '../rules/money';

/** A business date, a month (`YYYY-MM`) or a moment, which is shown as the clock in India shows it. */
type When = string | Date;

type Lookup = (key: string, params?: Record<string, string>) => string;

function partOfDay(hour: number): string {
  if (hour < 4) return 'smallHours';
  if (hour < 12) return 'morning';
  if (hour < 16) return 'afternoon';
  return hour < 20 ? 'evening' : 'night';
}

/** How figures, dates and names are written in one language. Strings use them as `{{total, rupees}}`. */
function formatsFor(lookup: Lookup) {
  const parts = (when: When, names = 'calendar.months') => {
    const day = typeof when === 'string' && when.length <= 10 ? when : dayOf(when);
    const month = lookup(names).split(' ')[Number(day.slice(5, 7)) - 1] ?? '';
    return { year: day.slice(0, 4), month, date: Number(day.slice(8)) };
  };
  const day = (when: When) => `${parts(when).date} ${parts(when).month}`;
  const time = (when: When) => {
    const clock = clockTimeOf(when);
    const hour = Number(clock.slice(0, 2));
    return lookup(`calendar.${partOfDay(hour)}`, { time: `${hour % 12 || 12}${clock.slice(2)}` });
  };
  return {
    rupees,
    number: shortDecimal,
    percent: (figure: Figure) => `${shortDecimal(figure)}%`,
    day,
    fullDay: (when: When) => `${day(when)} ${parts(when).year}`,
    month: (when: When) => parts(when, 'calendar.shortMonths').month,
    fullMonth: (when: When) => `${parts(when).month} ${parts(when).year}`,
    time,
    moment: (when: When) => `${day(when)}, ${time(when)}`,
    commodity: (id: string) => lookup(`commodities.${id}`),
    state: (code: string) => lookup(`states.${code}`),
    labTest: (name: string) => lookup(`labTests.${name}`),
  };
}

export type Formats = ReturnType<typeof formatsFor>;

export function formatsOf(i18n: I18n, language: string | undefined): Formats {
  const translate = i18n.t as (key: string, options: object) => string;
  return formatsFor((key, params) => translate(key, { ...params, lng: language }));
}

/** Lets an initialised i18next instance use the formats inside its strings. */
export function addFormats(i18n: I18n): void {
  for (const name of Object.keys(formatsOf(i18n, undefined)) as (keyof Formats)[]) {
    i18n.services.formatter?.add(name, (value: string, language) => formatsOf(i18n, language)[name](value));
  }
}
