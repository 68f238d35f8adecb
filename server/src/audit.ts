import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Config } from './base/config';
import { openDatabase } from './base/database/database';
import { OperatorError } from './base/operator-error';
import { findDiscrepancies } from './find-discrepancies';

export async function audit({ data, databaseUrl }: Config): Promise<string[]> {
  const folder = join(data, 'database');
  if (!databaseUrl && !existsSync(folder)) throw new OperatorError(`There is no data in ${data}.`);
  const database = await openDatabase(databaseUrl ? { url: databaseUrl } : { folder });
  return findDiscrepancies(database.db, new Date()).finally(() => database.close());
}
