import { wordsOf } from '../../../base/sheets/find-header';
import { splitUnit } from './units';

const HEADINGS = {
  commodity:
    'commodity, commodities, commodity name, commodity id, crop, crops, crop name, name of crop, name of commodity, product, ' +
    'product name, produce, item, item name, fasal, फसल, फसल का नाम, जिंस, जिन्स, वस्तु, उपज, उत्पाद, माल, कमोडिटी',
  grade: 'grade, quality grade, ग्रेड, श्रेणी, दर्जा',
  quantity:
    'quantity, qty, qnty, qty available, quantity available, available qty, available quantity, weight, net weight, stock, ' +
    'matra, मात्रा, उपलब्ध मात्रा, वज़न, स्टॉक',
  price:
    'price, rate, ask price, asking price, ask, selling price, sale price, unit price, bhav, ' +
    'भाव, आपका भाव, माँग भाव, दाम, दर, कीमत, मूल्य, रेट',
  unit: 'unit, units, uom, quantity unit, qty unit, इकाई, यूनिट',
  price_unit: 'price unit, rate unit, भाव की इकाई',
  variety: 'variety, kism, किस्म, वैरायटी, वेरायटी, प्रजाति',
  line: 'address, address line, line, pickup address, pickup location, location, village, पता, पिकअप पता, उठाव का पता, गाँव',
  district: 'district, dist, zila, jila, ज़िला, जनपद',
  state: 'state, state code, state name, rajya, राज्य, प्रदेश',
  pin: 'pin, pin code, pincode, postal code, पिन, पिन कोड, पिनकोड',
};
export type LotColumn = keyof typeof HEADINGS;

export const REQUIRED_COLUMNS = ['commodity', 'grade', 'quantity', 'price'] as const;

const COLUMNS = new Map(
  (Object.keys(HEADINGS) as LotColumn[]).flatMap((column) =>
    HEADINGS[column].split(',').map((heading) => [wordsOf(heading).join(''), column] as const),
  ),
);
const REMARKS = new Set(wordsOf('optional required वैकल्पिक ज़रूरी'));

function named(words: string[]): LotColumn | undefined {
  return COLUMNS.get(words.filter((word) => !REMARKS.has(word)).join(''));
}

/** Every word must be known, so that "Total price" or "Price (USD)" is never taken for the price. */
export function lotColumnOf(heading: string): LotColumn | undefined {
  const { rest } = splitUnit(heading.replace(/\bA\W+B\W+C\b/i, ''));
  const english = named(rest.filter((word) => /^\w/.test(word)));
  const inBothLanguages = english === named(rest.filter((word) => !/^\w/.test(word)));
  return named(rest) ?? (inBothLanguages ? english : undefined);
}
