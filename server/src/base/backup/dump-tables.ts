import { createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import type { Db } from '../database/database';
import { appliedMigrations } from '../database/migrations';
import type { Manifest } from './manifest';
import { BATCH_ROWS, tableFile, tableNamed, tableNames } from './tables';

async function dumpTable(tx: Db, table: string, file: string) {
  let count = 0;
  async function* lines() {
    for (;;) {
      const { rows } = await tx.execute<{ line: string }>(sql.raw(`fetch ${String(BATCH_ROWS)} from dump`));
      if (rows.length === 0) return;
      count += rows.length;
      yield rows.map(({ line }) => `${JSON.stringify(line)}\n`).join('');
    }
  }
  await mkdir(dirname(file), { recursive: true });
  await tx.execute(sql`declare dump cursor for select (t.*)::text as line from ${tableNamed(table)} t`);
  await pipeline(lines, createGzip(), createWriteStream(file));
  await tx.execute(sql`close dump`);
  return count;
}

async function sequenceValues(tx: Db) {
  const { rows } = await tx.execute<{ name: string; value: number }>(sql`
    select sequencename as name, last_value as value from pg_sequences
    where schemaname = 'public' and last_value is not null`);
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
}

/** Writes every table as it stood at one moment, whatever is being written meanwhile. */
export function dumpTables(db: Db, backup: string): Promise<Manifest> {
  return db.transaction(
    async (tx) => {
      await tx.execute(sql`set local datestyle = iso`);
      const migrations = await appliedMigrations(tx);
      const tables: Manifest['tables'] = {};
      for (const table of await tableNames(tx)) {
        tables[table] = await dumpTable(tx, table, tableFile(backup, table));
      }
      return { format: 1, migrations, tables, sequences: await sequenceValues(tx) };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
