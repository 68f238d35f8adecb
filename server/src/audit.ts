import type { Config } from './base/config';
import { appliedMigrations, knownMigrations } from './base/database/migrations';
import { OperatorError } from './base/operator-error';
import { withStoredData } from './base/stored-data';
import { findDiscrepancies } from './find-discrepancies';

export function audit(config: Config): Promise<string[]> {
  return withStoredData(config, async (db) => {
    if ((await appliedMigrations(db)).length < knownMigrations().length) {
      throw new OperatorError('This data is from an older version. Start the server once to upgrade it.');
    }
    return findDiscrepancies(db, new Date());
  });
}
