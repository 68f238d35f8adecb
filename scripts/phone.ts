// The demo on the local network, with Expo's development server pointed at it.
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { readConfig } from '../server/src/base/config';
import { explain } from '../server/src/cli/explain';
import { start } from '../server/src/start';
import { expo } from './expo';

const localAddress = () =>
  Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal)?.address;

const text = { type: 'string' } as const;
const { values } = parseArgs({ options: { host: text, port: text, data: text } });
const host = values.host ?? localAddress();
if (!host) {
  console.error('This computer is on no network. Join the Wi-Fi that the phone uses, and try again.');
  process.exit(1);
}

console.log('Starting the demo.');
const port = values.port ? Number(values.port) : undefined;
const demo = await start(readConfig({ ...values, mode: 'demo', host, port }, process.env)).catch(
  (error: unknown) => {
    console.error(explain(error));
    process.exit(1);
  },
);
console.log(`Scan the code below with Expo Go, or open ${demo.url}/app/ in the phone's browser.`);

// Ctrl-C ends Expo, and then the demo closes in good order.
process.on('SIGINT', () => undefined);
await expo(['start', '--go'], {
  EXPO_PUBLIC_API_URL: demo.url,
  REACT_NATIVE_PACKAGER_HOSTNAME: host,
}).finally(() => demo.close());
