import type { strings } from '@agri/core/locales/en/server';
import { addFormats, type Formats, formatsOf } from '@agri/core/locales/formats';
import { type Language, LANGUAGE_CODES, LANGUAGES } from '@agri/core/locales/languages';
import { createInstance } from 'i18next';

type Strings = typeof strings;

/** A key without i18next's suffix for a plural, or for a `context`, which our keys set off with two underscores. */
type Stem<Key> = Key extends `${infer Base}__${string}`
  ? Base
  : Key extends `${infer Base}_${'one' | 'other'}`
    ? Base
    : Key;

type Keys<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string ? Stem<Key> : `${Key}.${Keys<Tree[Key]>}`;
}[keyof Tree & string];

/** Each area keeps its own `refusals`, `notices` and `events`, which are then looked up by code alone. */
const POOLED = ['refusals', 'notices', 'events'] as const;

export type CodeOf<Pool extends (typeof POOLED)[number]> = {
  [Area in keyof Strings]: Strings[Area] extends Record<Pool, infer Codes> ? Stem<keyof Codes> : never;
}[keyof Strings];

export type Params = Record<string, string | number | Date | null | undefined>;

const i18n = createInstance();
await i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  contextSeparator: '__',
  interpolation: { escapeValue: false },
});
addFormats(i18n);

for (const language of LANGUAGE_CODES) {
  const areas = (await LANGUAGES[language].server()).strings;
  i18n.addResourceBundle(language, 'translation', areas);
  for (const pool of POOLED) {
    for (const area of Object.values<object>(areas)) {
      if (pool in area)
        i18n.addResourceBundle(language, 'translation', { [pool]: Reflect.get(area, pool) as object }, true);
    }
  }
}

export function say(
  language: Language,
  key: Keys<Strings> | `${(typeof POOLED)[number]}.${string}`,
  params: Params = {},
): string {
  const { context, count } = params as { context?: string; count?: number };
  // Passed as `replace`, a value named like one of i18next's own options stays a value.
  return i18n.t(key, { lng: language, context, count, replace: params });
}

type Within<Key, Prefix extends string> = Key extends `${Prefix}.${infer Rest}` ? Rest : never;

/** `say` for one group of strings, such as a paper's. */
export function sayWithin<const Prefix extends string>(language: Language, prefix: Prefix) {
  return (key: Within<Keys<Strings>, Prefix>, params?: Params) =>
    say(language, `${prefix}.${key}` as Keys<Strings>, params);
}

export function formatsIn(language: Language): Formats {
  return formatsOf(i18n, language);
}
