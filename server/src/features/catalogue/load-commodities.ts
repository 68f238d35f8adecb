import { readFile } from 'node:fs/promises';
import { parseDecimal } from '@agri/core/rules/decimal';
import type { QualityLimit } from '@agri/core/rules/quality';
import { parse } from 'csv-parse/sync';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../../base/database/database';
import { packagePath } from '../../base/paths';
import { commodities } from '../../base/tables/catalogue';
import { formatsIn } from '../../base/words';

/** Reads `moisture_pct<=12;oil_pct>=18`. A test may have both bounds. */
function readLimits(text: string): QualityLimit[] {
  const limits = new Map<string, QualityLimit>();
  for (const [, test = '', sign, bound = ''] of text.matchAll(/(\w+)([<>])=([\d.]+)/g)) {
    limits.set(test, {
      test,
      min: null,
      max: null,
      ...limits.get(test),
      [sign === '<' ? 'max' : 'min']: parseDecimal(bound),
    });
  }
  return [...limits.values()];
}

const figure = z.string().transform(parseDecimal);

const listedCommodity = z.object({
  id: z.string(),
  category: z.string(),
  aliases: z.string().transform((text) => text.split('|')),
  hsn_code: z.string(),
  gst_pct: figure.pipe(z.int()),
  reverse_charge_from_farmer: z.stringbool(),
  quality_limits: z.string().transform(readLimits),
  price_low: figure.pipe(z.int()),
  price_high: figure.pipe(z.int()),
  msp: figure,
  msp_season: z.string().transform((text) => text || null),
});

/** Brings the table up to date with the list that ships with this version. Staff's margins are left alone. */
export async function loadCommodities(db: Db): Promise<void> {
  const listed = parse(await readFile(packagePath('server', 'assets', 'commodities.csv')), { columns: true });
  const [english, hindi] = [formatsIn('en'), formatsIn('hi')];
  const rows = z
    .array(listedCommodity)
    .parse(listed)
    .map((row, position) => ({
      ...row,
      position,
      name_en: english.commodity(row.id),
      name_hi: hindi.commodity(row.id),
    }));
  const columns = Object.keys(rows[0] ?? {});
  await db
    .insert(commodities)
    .values(rows)
    .onConflictDoUpdate({
      target: commodities.id,
      set: Object.fromEntries(columns.map((name) => [name, sql`excluded.${sql.identifier(name)}`])),
    });
}
