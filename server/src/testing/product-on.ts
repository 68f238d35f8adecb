import { assemble, openServices } from '../assemble';
import { stoppedClock } from '../base/clock';
import type { Config } from '../base/config';
import type { Db } from '../base/database/database';
import { createLog } from '../base/log';
import { bankTransferProvider, localProvider } from '../base/providers/payments';
import { NO_FAULTS, smsOutbox } from '../demo/switches';

/** The product on a database that the caller opened, with its clock stopped and the provider of its mode. */
export async function productOn(db: Db, config: Config, at: Date) {
  const clock = stoppedClock(at);
  const provider = config.mode === 'demo' ? localProvider({ ...NO_FAULTS }) : bankTransferProvider;
  const services = await openServices({
    config,
    db,
    clock,
    provider,
    sms: smsOutbox(),
    log: createLog('error'),
  });
  return { ...(await assemble(services)), clock };
}
