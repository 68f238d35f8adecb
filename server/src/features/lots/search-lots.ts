import { LANGUAGE_CODES } from '@agri/core/locales/languages';
import { STATE_CODES } from '@agri/core/rules/places';
import { and, eq, inArray, or, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../base/context';
import { plainWords } from '../../base/spelling';
import { lots, lotWords } from '../../base/tables/lots';
import { formatsIn } from '../../base/words';
import { listCommodities, namesOf } from '../catalogue/queries';

const MOST_WORDS = 6;

type Named<Id> = { id: Id; words: string[] }[];

const STATES = STATE_CODES.map((id) => ({
  id,
  words: LANGUAGE_CODES.flatMap((language) => plainWords(formatsIn(language).state(id))),
}));

// Names ship with the program, so they are the same for as long as it runs.
let crops: Named<string> | undefined;

/** A whole word wins over the start of a longer one, so "tur" does not bring turmeric. */
function calledBy<Id>(word: string, named: Named<Id>): Id[] {
  const whole = named.filter(({ words }) => words.includes(word));
  return (
    whole.length ? whole : named.filter(({ words }) => words.some((known) => known.startsWith(word)))
  ).map(({ id }) => id);
}

/** Lots that match every word typed, by commodity, state, district or variety, or the one with that number. */
export async function lotsMatching(ctx: Context, typed: string): Promise<SQL | undefined> {
  const number = /^l? ?(\d{4,9})$/.exec(plainWords(typed).join(' '))?.[1];
  const names = (crops ??= (await listCommodities(ctx)).map((commodity) => ({
    id: commodity.id,
    words: namesOf(commodity).flatMap(plainWords),
  })));
  const words = (typed.normalize('NFC').match(/[\p{L}\p{M}\p{N}]+/gu) ?? []).slice(0, MOST_WORDS);
  const everyWord = and(
    ...words.map((word) => {
      const plain = plainWords(word).join('');
      return or(
        inArray(lots.commodity_id, calledBy(plain, names)),
        inArray(lots.state, calledBy(plain, STATES)),
        sql`${lotWords} @@ to_tsquery('simple', ${`${word}:*`})`,
      );
    }),
  );
  return number ? or(eq(lots.number, Number(number)), everyWord) : everyWord;
}
