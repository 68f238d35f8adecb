import { LANGUAGE_CODES } from '@agri/core/locales/languages';
import { plainWords } from '../../base/spelling';
import { say } from '../../base/words';
import { namesOf } from '../catalogue/queries';

/** What the bot can answer, the most particular first, with the topic that each is filed under. */
export const INTENTS = {
  hsn: 'hsn',
  ewaybill: 'einvoice',
  einvoice: 'einvoice',
  early_payment: 'payments',
  refund: 'payments',
  credit: 'payments',
  payments: 'payments',
} as const;
type Intent = keyof typeof INTENTS;

/** Lower-case words between single spaces, so that `includes` matches whole words only. */
const spaced = (text: string) => ` ${plainWords(text).join(' ')} `;

const KEYWORDS = (Object.keys(INTENTS) as Intent[]).map((intent) => ({
  intent,
  phrases: LANGUAGE_CODES.flatMap((language) => say(language, `support.keywords.${intent}`).split('|')).map(
    spaced,
  ),
}));

/** The commodity with the longest name in the question: "chana dal" rather than "chana". Ties go to the first listed. */
function commodityIn<Commodity extends { id: string; aliases: string[] }>(
  question: string,
  commodities: Commodity[],
) {
  return commodities
    .flatMap((commodity) =>
      [commodity.id, ...namesOf(commodity).flatMap((name) => [name, name.replace(/\(.*\)/, '')])].map(
        (name) => ({ commodity, name: spaced(name) }),
      ),
    )
    .filter(({ name }) => question.includes(name))
    .sort((one, other) => other.name.length - one.name.length)[0];
}

export function understand<Commodity extends { id: string; aliases: string[] }>(
  text: string,
  commodities: Commodity[],
  askedWhichCrop: boolean,
) {
  const question = spaced(text);
  const named = commodityIn(question, commodities);
  const keyword = KEYWORDS.find(({ phrases }) => phrases.some((phrase) => question.includes(phrase)))?.intent;
  // A crop's name alone, or in reply to the bot, asks for its code. In the middle of a complaint it does not.
  const intent = keyword ?? (named && (askedWhichCrop || named.name === question) ? 'hsn' : undefined);
  return { intent, commodity: intent === 'hsn' ? named?.commodity : undefined };
}
