import { openServices } from '../assemble';
import { runningClock } from '../base/clock';
import type { Config } from '../base/config';
import type { Db } from '../base/database/database';
import { appliedMigrations, knownMigrations } from '../base/database/migrations';
import { createLog } from '../base/log';
import { OperatorError } from '../base/operator-error';
import { bankTransferProvider } from '../base/providers/payments';
import { localSmsSender } from '../base/providers/sms';
import { only } from '../base/rows';
import { installation } from '../base/tables/system';
import { findDiscrepancies } from '../find-discrepancies';
import { withStoredData } from './stored-data';

async function discrepanciesIn(db: Db, config: Config) {
  if ((await appliedMigrations(db)).length < knownMigrations().length) {
    throw new OperatorError('This data is from an older version. Start the server once to upgrade it.');
  }
  // A demo's books can be audited too, at the time where its clock stopped.
  const { mode, demo_time } = only(await db.select().from(installation));
  const log = createLog(config.logLevel);
  const services = await openServices({
    config: { ...config, mode },
    db,
    log,
    clock: runningClock(demo_time ?? new Date()),
    sms: localSmsSender(log),
    provider: bankTransferProvider,
  });
  return findDiscrepancies(services);
}

export async function audit(config: Config) {
  const found = await withStoredData(config, (db) => discrepanciesIn(db, config));
  if (found.length > 0)
    throw new OperatorError([...found, `Discrepancies found: ${found.length}.`].join('\n'));
  console.log('Stock and books add up.');
}
