import { readFile } from 'node:fs/promises';
import { expect, inject, onTestFinished } from 'vitest';
import { assemble, openServices } from '../assemble';
import { stoppedClock } from '../base/clock';
import { readConfig } from '../base/config';
import { openDatabase } from '../base/database/database';
import { createLog } from '../base/log';
import { bankTransferProvider, localProvider } from '../base/providers/payments';
import { setStage } from '../demo/stage';
import { NO_FAULTS, smsOutbox } from '../demo/switches';
import { findDiscrepancies } from '../find-discrepancies';
import { postgresUrl } from './postgres';
import { scratchFolder, scratchPostgres } from './scratch';

/**
 * The real server on a database of its own, for one test, with its clock stopped at 11:00 on 6 January 2027.
 * When the test ends, the books and the stock must add up.
 */
export async function openStage({ at = '2027-01-06T05:30:00Z', bankTransfers = false } = {}) {
  const empty = inject('emptyDatabase');
  const DATABASE_URL = postgresUrl && (await scratchPostgres(empty));
  const config = readConfig(
    { mode: 'demo', data: await scratchFolder() },
    { DATABASE_URL, LOG_LEVEL: 'error' },
  );
  const database = await openDatabase(
    DATABASE_URL ? { url: DATABASE_URL } : { memory: true, snapshot: new Blob([await readFile(empty)]) },
  );

  const clock = stoppedClock(new Date(at));
  const faults = { ...NO_FAULTS };
  const sms = smsOutbox();
  const provider = bankTransfers ? bankTransferProvider : localProvider(faults);
  const { db } = database;
  const product = await assemble(
    await openServices({ config, db, clock, sms, provider, log: createLog(config.logLevel) }),
  );

  onTestFinished(async () => {
    await product.server.close();
    expect(await findDiscrepancies(db, clock.now()).finally(() => database.close())).toEqual([]);
  });
  return { ...(await setStage(product, clock)), db, faults, sms };
}

export type TestStage = Awaited<ReturnType<typeof openStage>>;
