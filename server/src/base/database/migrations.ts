import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { PgDialect, type PgSession } from 'drizzle-orm/pg-core';
import { OperatorError } from '../operator-error';
import { packagePath } from '../paths';
import type { Db } from './connection';

const migrations = { migrationsFolder: packagePath('server/migrations') };

/** The migrations that this version ships, oldest first, each known by the time it was made. */
export const knownMigrations = () => readMigrationFiles(migrations).map((file) => file.folderMillis);

export async function appliedMigrations(db: Db) {
  const journal = await db.execute<{ found: boolean }>(
    sql`select to_regclass('drizzle.__drizzle_migrations') is not null as found`,
  );
  if (!journal.rows[0]?.found) return [];
  const { rows } = await db.execute<{ created_at: number }>(
    sql`select created_at from drizzle.__drizzle_migrations`,
  );
  return rows.map((row) => row.created_at);
}

export function refuseNewerData(applied: number[]) {
  const known = knownMigrations();
  if (applied.some((migration) => !known.includes(migration))) {
    throw new OperatorError(
      'This data was written by a newer version of Agri Market. Upgrade, or restore an earlier backup.',
    );
  }
}

/** Applies the migrations that are missing, among the first `upTo` or among all. */
export async function migrate(db: Db, upTo?: number) {
  refuseNewerData(await appliedMigrations(db));
  const files = readMigrationFiles(migrations).slice(0, upTo);
  await new PgDialect().migrate(files, db._.session as unknown as PgSession, migrations);
}
