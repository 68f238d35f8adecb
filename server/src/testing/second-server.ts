// Started by `startTwin`: one more server on a test's PostgreSQL and files, with its clock stopped at the same time.
import { assemble, openServices } from '../assemble';
import { stoppedClock } from '../base/clock';
import { readConfig } from '../base/config';
import { openDatabase } from '../base/database/database';
import { createLog } from '../base/log';
import { bankTransferProvider, localProvider } from '../base/providers/payments';
import { NO_FAULTS, smsOutbox } from '../demo/switches';

const [data, url = '', at = '', providerName] = process.argv.slice(2);
const { db } = await openDatabase({ url });
const { server, runJobs } = await assemble(
  await openServices({
    config: readConfig({ mode: 'demo', data }, {}),
    db,
    clock: stoppedClock(new Date(at)),
    log: createLog('error'),
    sms: smsOutbox(),
    provider: providerName === 'local' ? localProvider({ ...NO_FAULTS }) : bankTransferProvider,
  }),
);
process.on('message', () => void runJobs().then(() => process.send?.('done')));
process.on('disconnect', () => process.exit());
process.send?.(await server.listen({ host: '127.0.0.1', port: 0 }));
