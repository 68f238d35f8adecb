import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import type { Db } from '../database/database';
import { OperatorError } from '../operator-error';
import type { Manifest } from './manifest';
import { BATCH_ROWS, tableFile, tableNamed } from './tables';

async function* batchesIn(file: string, expectedRows: number) {
  let batch: string[] = [];
  let count = 0;
  try {
    // A failure of either stream reaches the loop below.
    const input = pipeline(createReadStream(file), createGunzip(), () => undefined);
    for await (const line of createInterface({ input })) {
      count++;
      if (batch.push(line) < BATCH_ROWS) continue;
      yield batch;
      batch = [];
    }
    if (count !== expectedRows) throw new Error(`${String(count)} rows, not ${String(expectedRows)}`);
  } catch (error) {
    throw new OperatorError(`The backup is damaged: ${file} (${(error as Error).message}).`);
  }
  yield batch;
}

async function storedColumns(tx: Db, table: string) {
  const { rows } = await tx.execute<{ name: string }>(sql`
    select column_name as name from information_schema.columns
    where table_schema = 'public' and table_name = ${table} and is_generated = 'NEVER'`);
  return sql.join(
    rows.map(({ name }) => sql.identifier(name)),
    sql`, `,
  );
}

async function loadTable(tx: Db, name: string, batches: AsyncIterable<string[]>) {
  const table = tableNamed(name);
  const columns = await storedColumns(tx, name);
  for await (const batch of batches) {
    const lines = sql`json_array_elements_text(${`[${batch.join()}]`}::text::json)`;
    await tx.execute(sql`
      insert into ${table} (${columns}) overriding system value
      select ${columns} from unnest(array(select line::${table} from ${lines} line))`);
  }
}

/** Tables refer to each other in circles, so the keys are lifted meanwhile and checked as they go back. */
async function withoutForeignKeys(tx: Db, work: () => Promise<void>) {
  const { rows: keys } = await tx.execute<{ lift: string; replace: string }>(sql`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as lift,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid))
        as replace
    from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`);
  for (const key of keys) await tx.execute(sql.raw(key.lift));
  await work();
  for (const key of keys) await tx.execute(sql.raw(key.replace));
}

/** Fills empty tables from a backup: all of them, or none. */
export function loadTables(db: Db, backup: string, manifest: Manifest) {
  return db.transaction(async (tx) => {
    await withoutForeignKeys(tx, async () => {
      for (const [table, rows] of Object.entries(manifest.tables)) {
        await loadTable(tx, table, batchesIn(tableFile(backup, table), rows));
      }
    });
    for (const [sequence, value] of Object.entries(manifest.sequences)) {
      await tx.execute(sql`select setval(format('public.%I', ${sequence}::text), ${value})`);
    }
    await tx.execute(sql`analyze`);
  });
}
