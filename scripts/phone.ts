// The demo on the local network, with Expo's development server pointed at it.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { createInterface } from 'node:readline';
import { expo } from './expo';

const host = Object.values(networkInterfaces())
  .flat()
  .find((network) => network?.family === 'IPv4' && !network.internal)?.address;

// A --host among the user's own flags comes later, and so wins.
const flags = [...(host ? ['--host', host] : []), ...process.argv.slice(2)];
const demo = spawn(process.execPath, ['dist/server/agri-market.js', 'demo', ...flags], {
  stdio: ['ignore', 'pipe', 'inherit'],
});
demo.on('exit', (code) => (process.exitCode = code ?? 1));

createInterface({ input: demo.stdout }).on('line', (line) => {
  console.log(line);
  const address = /is running at (\S+)/.exec(line)?.[1];
  if (!address) return;
  const { origin, hostname } = new URL(address);
  console.log("Scan the code below with Expo Go, or open that address in the phone's browser.");
  const settings = { EXPO_PUBLIC_API_URL: origin, REACT_NATIVE_PACKAGER_HOSTNAME: hostname };
  void expo(['start', '--go'], settings).finally(() => demo.kill());
});
