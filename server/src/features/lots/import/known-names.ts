import { names as english } from '@agri/core/locales/en/names';
import { names as hindi } from '@agri/core/locales/hi/names';
import { STATE_CODES, type StateCode } from '@agri/core/rules/places';
import { type Grade, GRADES } from '@agri/core/rules/quality';
import { wordsOf } from '../../../base/sheets/find-header';

export interface NamedCommodity {
  id: string;
  /** Its name in every language, and its aliases. */
  names: string[];
}

const spellingOf = (name: string) => wordsOf(name.replaceAll('&', ' and ')).join('');
const keyOf = (name: string) => spellingOf(name).replace(/s$/, '');

function indexBy(commodities: NamedCommodity[], keysOf: (name: string) => string[]): Map<string, string[]> {
  const index = new Map<string, string[]>();
  for (const { id, names } of commodities) {
    for (const key of new Set([id, ...names].flatMap(keysOf)))
      index.set(key, [...(index.get(key) ?? []), id]);
  }
  return index;
}

/** Finds the commodity that a cell names. A near miss is never taken: it comes back as candidates to choose from. */
export function commodityFinder(commodities: NamedCommodity[]) {
  const byName = indexBy(commodities, (name) => [keyOf(name)]);
  const byShortName = indexBy(commodities, (name) => [keyOf(name.replace(/\(.*/, ''))]);
  const byWord = indexBy(commodities, wordsOf);
  const exact = (text: string) => byName.get(keyOf(text)) ?? byShortName.get(keyOf(text)) ?? [];

  return (typed: string): { id: string } | { candidates: string[] } => {
    const whole = exact(typed);
    // "Wheat / गेहूँ" gives one crop twice.
    const parts = typed.split(/[/()]/, 4).filter(keyOf).map(exact);
    const [id, ...others] = new Set(whole.length > 0 ? whole : parts.flat());
    const certain = whole.length > 0 || parts.every((part) => part.length > 0);
    if (id && certain && others.length === 0) return { id };
    return {
      candidates: id
        ? [id, ...others]
        : [...new Set(wordsOf(typed).flatMap((word) => byWord.get(word) ?? []))],
    };
  };
}

const GRADE_SPELLINGS: Record<Grade, string[]> = { A: ['a', 'ए'], B: ['b', 'बी'], C: ['c', 'सी'] };

export function gradeIn(typed: string): Grade | undefined {
  const letter = typed.toLowerCase().replace(/[\s-]{0,3}(grade|ग्रेड|श्रेणी)[\s-]{0,3}|["'“”‘’]/g, '');
  return GRADES.find((grade) => GRADE_SPELLINGS[grade].includes(letter));
}

/** As on number plates, and older names. */
const STATE_SHORT_FORMS: Partial<Record<StateCode, string>> = {
  '01': 'JK,J&K',
  '02': 'HP',
  '03': 'PB',
  '05': 'UK,Uttaranchal',
  '06': 'HR',
  '07': 'DL,New Delhi',
  '08': 'RJ',
  '09': 'UP,उ.प्र.',
  '10': 'BR',
  '19': 'WB',
  '20': 'JH',
  '21': 'OD,Orissa',
  '22': 'CG,Chattisgarh',
  '23': 'MP,म.प्र.',
  '24': 'GJ',
  '27': 'MH',
  '29': 'KA',
  '32': 'KL',
  '33': 'TN',
  '34': 'Pondicherry',
  '36': 'TS,TG',
  '37': 'AP',
};
const STATES = new Map(
  STATE_CODES.flatMap((code) =>
    [
      code,
      String(Number(code)),
      english.states[code],
      hindi.states[code],
      ...(STATE_SHORT_FORMS[code]?.split(',') ?? []),
    ].map((name) => [spellingOf(name), code] as const),
  ),
);

export function stateIn(typed: string): StateCode | undefined {
  return STATES.get(spellingOf(typed));
}
