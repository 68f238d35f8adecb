import type { Read } from '@agri/core/contract/index';
import type { Language } from '@agri/core/locales/languages';
import { priceFarOff } from '@agri/core/rules/lots';
import { and, eq } from 'drizzle-orm';
import { type Member, requireRole } from '../../../base/actor';
import type { Context } from '../../../base/context';
import { toCsv } from '../../../base/csv';
import type { Download } from '../../../base/http/route';
import { refuseInput } from '../../../base/refusal';
import { only } from '../../../base/rows';
import { readSheet } from '../../../base/sheets/read-sheet';
import { type Lot, lots } from '../../../base/tables/lots';
import { say } from '../../../base/words';
import { listCommodities, namesOf } from '../../catalogue/queries';
import { listLots } from '../list-lot';
import { ownedBy } from '../own-lots';
import { describeRowError } from './describe-row-error';
import { lotColumnOf } from './lot-columns';
import { readLotRows } from './read-lot-rows';

const LOTS_PER_INSERT = 250;

const likeness = (lot: Pick<Lot, 'commodity_id' | 'grade' | 'qty_available' | 'ask_price'>) =>
  [lot.commodity_id, lot.grade, lot.qty_available, lot.ask_price].join();

/** So that the preview can warn of a file that has been imported before. */
async function likenessesOnSale(ctx: Context, actor: Member): Promise<Set<string>> {
  const { commodity_id, grade, qty_available, ask_price } = lots;
  const live = await ctx.db
    .selectDistinct({ commodity_id, grade, qty_available, ask_price })
    .from(lots)
    .where(and(ownedBy(actor), eq(lots.status, 'live')));
  return new Set(live.map(likeness));
}

export async function readLotsFile(ctx: Context, actor: Member, bytes: Buffer) {
  requireRole(actor, 'supplier');
  const sheet = await readSheet(bytes, lotColumnOf);
  if ('unreadable' in sheet) refuseInput(sheet.unreadable);
  const commodities = await listCommodities(ctx);
  const read = readLotRows(
    sheet.rows,
    commodities.map((commodity) => ({ id: commodity.id, names: namesOf(commodity) })),
  );
  if ('refusal' in read) refuseInput(read.refusal, read.params);
  const onSale = await likenessesOnSale(ctx, actor);
  return {
    items: read.items.map((item) => ({
      ...item,
      on_sale: onSale.has(likeness(item)),
      far_off: priceFarOff(item.ask_price, only(commodities.filter(({ id }) => id === item.commodity_id))),
    })),
    errors: read.errors.map((error) => describeRowError(actor.language, error)),
  };
}

/** A file with a bad row lists nothing, unless the supplier has seen the errors and asks to skip them. */
export async function importLots(
  ctx: Context,
  actor: Member,
  { dry_run, skip_errors }: Read<'POST /lots/import', 'query'>,
  file: Awaited<ReturnType<typeof readLotsFile>>,
) {
  if (dry_run) return file;
  const [error] = file.errors;
  if (error && !skip_errors) refuseInput('import_has_errors', { row: error.row, problem: error.message });
  const ids: string[] = [];
  for (let first = 0; first < file.items.length; first += LOTS_PER_INSERT) {
    const listings = file.items
      .slice(first, first + LOTS_PER_INSERT)
      .map((item) => ({ ...item, status: 'live' as const }));
    ids.push(...(await listLots(ctx, actor, listings)).map(({ id }) => id));
  }
  return { ...file, items: file.items.map((item, place) => ({ ...item, id: ids[place] })) };
}

export function importTemplate(language: Language): Download {
  const headings = (
    ['commodity', 'grade', 'quantity', 'price', 'variety', 'line', 'district', 'state', 'pin'] as const
  ).map((column) =>
    say(
      language,
      column === 'quantity' || column === 'price' ? `lots.template.${column}` : `sheets.columns.${column}`,
    ),
  );
  return { name: 'lots.csv', bytes: toCsv([headings]) };
}
