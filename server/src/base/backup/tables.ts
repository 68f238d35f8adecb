import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import type { Db } from '../database/database';

export const BATCH_ROWS = 1000;

/** Each line is one row as PostgreSQL writes it, which keeps every type exact, inside a JSON string. */
export const tableFile = (backup: string, table: string) => join(backup, 'tables', `${table}.jsonl.gz`);

export const tableNamed = (name: string) => sql`public.${sql.identifier(name)}`;

export async function tableNames(db: Db) {
  const { rows } = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  );
  return rows.map((row) => row.name);
}
