import type { Kilograms } from '@agri/core/rules/weight';
import { wordsOf } from '../../../base/sheets/find-header';

/** A bag has no fixed weight, and neither has a bale or a maund. */
export type Unit = 'quintal' | 'kg' | 'tonne' | 'bag';

export const WEIGHT_OF: Record<Exclude<Unit, 'bag'>, Kilograms> = { kg: 1, quintal: 100, tonne: 1000 };

const SPELLINGS: Record<Unit, string> = {
  quintal:
    'q qt qts ql qtl qtls qntl qntls quintal quintals quintel kuntal क्विंटल क्विन्टल कुंतल कुन्तल कुंटल क्विं क्वि',
  kg: 'kg kgs kilo kilos kilogram kilograms किलो किग्रा किलोग्राम',
  tonne: 't mt mts ton tons tonne tonnes टन',
  bag: 'bag bags bori boris katta sack sacks bale bales maund maunds बोरी बोरा बोरे बोरियाँ कट्टा कट्टे बैग गाँठ मन',
};
const UNITS = new Map(
  (Object.keys(SPELLINGS) as Unit[]).flatMap((unit) =>
    wordsOfList(SPELLINGS[unit]).map((word) => [word, unit] as const),
  ),
);
const BESIDE_A_UNIT = new Set(
  wordsOfList('in per a metric rs inr rupee rupees में प्रति मीट्रिक रु रू रुपये रुपए रुपया'),
);

function wordsOfList(list: string): string[] {
  return list.split(' ').flatMap(wordsOf);
}

/** Separates "Rate (₹ per kg)" into the unit that it names and the words that are left. */
export function splitUnit(text: string): { units: Unit[]; rest: string[] } {
  const words = wordsOf(text).filter((word) => !BESIDE_A_UNIT.has(word));
  return {
    units: [...new Set(words.flatMap((word) => UNITS.get(word) ?? []))],
    rest: words.filter((word) => !UNITS.has(word)),
  };
}

/** The unit, when the text says nothing else. */
export function unitIn(text: string): Unit | undefined {
  const { units, rest } = splitUnit(text);
  return units.length === 1 && rest.length === 0 ? units[0] : undefined;
}
