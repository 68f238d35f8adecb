import { expect, test } from 'vitest';
import { LANGUAGE_CODES, LANGUAGES } from './languages';

const entriesOf = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : entriesOf(value, `${prefix}${key}.`),
  );

// A language may spell a count out, as in "tomorrow".
const placeholdersOf = (text) => [...new Set(text.match(/{{(?!count}}).*?}}/g))].sort();

const translations = LANGUAGE_CODES.filter((code) => code !== 'en').flatMap((code) => [
  [code, 'app'],
  [code, 'server'],
]);

test.each(translations)(
  '%s has every %s string that English has, with the same placeholders',
  async (code, part) => {
    const [english, translated] = await Promise.all(
      ['en', code].map(async (language) => entriesOf((await LANGUAGES[language][part]()).strings)),
    );
    const shapeOf = (entries) =>
      Object.fromEntries(entries.map(([key, text]) => [key, placeholdersOf(text)]));
    expect(shapeOf(translated)).toEqual(shapeOf(english));
    expect(translated.filter(([, text]) => !text.trim())).toEqual([]);
  },
);

test.each(['refusals', 'notices', 'events'])(
  'no two areas use the same code among their %s',
  async (pool) => {
    const codes = Object.values((await LANGUAGES.en.server()).strings).flatMap((area) =>
      Object.keys(area[pool] ?? {}),
    );
    expect(codes.filter((code, place) => codes.indexOf(code) !== place)).toEqual([]);
  },
);
