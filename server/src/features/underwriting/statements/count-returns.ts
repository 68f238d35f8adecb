import { daysBetween } from '@agri/core/rules/dates';
import type { Entry } from './read-entries';

const INSTRUMENT = /\b(che?q|cheque|clg|clearing|cts|n?ach|ecs|emi|mandate|[io] ?w|inward|outward)\b/i;
const CAME_BACK = /\b(ret|retd|retn|rtn|return(ed|s)?|bounced?|dishonou?r(ed)?|unpaid|reject(ed)?)\b/i;
const NO_FUNDS = /\b(insuff(icient)? (funds?|bal(ance)?)|funds? insuff(icient)?)\b/i;
const CHARGE = /\b(ch(r?g|arge)e?s?|fees?|penalty|[csi]?gst)\b/i;
const CHARGED_WITHIN_DAYS = 7;

/**
 * Cheques and auto-debits that came back. A bounced auto-debit often shows only as its charge, so a charge counts
 * too, unless it belongs to a return that has a row of its own. A charge and its tax on one day count once.
 */
export function countReturns(entries: Entry[]): number {
  const related = entries
    .map(({ day, narration }) => ({ day, words: narration.replace(/[^a-z]+/gi, ' ') }))
    .filter(({ words }) => NO_FUNDS.test(words) || (CAME_BACK.test(words) && INSTRUMENT.test(words)));
  const returns = related.filter(({ words }) => !CHARGE.test(words)).map(({ day }) => day);
  const chargeDays = new Set(related.filter(({ words }) => CHARGE.test(words)).map(({ day }) => day));

  let next = 0;
  let chargesAlone = 0;
  for (const charged of chargeDays) {
    while (daysBetween(returns[next] ?? charged, charged) > CHARGED_WITHIN_DAYS) next += 1;
    const returned = returns[next];
    if (returned && returned <= charged) next += 1;
    else chargesAlone += 1;
  }
  return returns.length + chargesAlone;
}
