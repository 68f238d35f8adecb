import type { Config } from '../base/config';
import { start } from '../start';

/** Serves until a signal, then finishes the requests in hand. A second signal is ignored meanwhile. */
export async function runServer(config: Config) {
  const demo = config.mode === 'demo';
  if (demo) console.log('Starting the demo. The first start takes longer, while it makes its data.');
  const server = await start(config);
  // npm passes Ctrl-C on as well, so the one keypress arrives twice.
  const signalled = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  console.log(`Agri Market${demo ? '’s demo' : ''} is running at ${server.url}/app/`);
  await signalled;
  await server.close();
}
