import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { OperatorError } from '../operator-error';
import { packagePath } from '../paths';
import type { Db } from './connection';

export const migrations = { migrationsFolder: packagePath('server/migrations') };

/** The migrations that this version ships, oldest first, each known by the time it was made. */
export const knownMigrations = () => readMigrationFiles(migrations).map((file) => file.folderMillis);

async function appliedMigrations(db: Db) {
  const journal = await db.execute<{ found: boolean }>(
    sql`select to_regclass('drizzle.__drizzle_migrations') is not null as found`,
  );
  if (!journal.rows[0]?.found) return [];
  const { rows } = await db.execute<{ created_at: number }>(
    sql`select created_at from drizzle.__drizzle_migrations`,
  );
  return rows.map((row) => row.created_at);
}

export async function refuseNewerData(db: Db) {
  const known = knownMigrations();
  if ((await appliedMigrations(db)).some((applied) => !known.includes(applied))) {
    throw new OperatorError(
      'This data was written by a newer version of Agri Market. Upgrade, or restore an earlier backup.',
    );
  }
}
