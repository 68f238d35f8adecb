import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { onTestFinished } from 'vitest';
import type { Config } from '../../base/config';
import { packagePath } from '../../base/paths';

/** The built `agri-market demo` on a test's data, which can be killed and started again. */
export function serverProcess({ data, databaseUrl = '' }: Config) {
  const command = [packagePath('dist/server/agri-market.js'), 'demo', '--port', '0', '--data', data];
  let child: ChildProcess;
  let ended: Promise<unknown[]>;

  const server = {
    origin: undefined as string | undefined,
    async start() {
      child = spawn(process.execPath, command, {
        env: { DATABASE_URL: databaseUrl },
        stdio: ['ignore', 'pipe', 'inherit'],
      });
      ended = once(child, 'exit').finally(() => (server.origin = undefined));
      const listening = new Promise<string>((resolve) =>
        createInterface(child.stdout).on('line', (line) => {
          const origin = /running at (\S+)\/app\//.exec(line)?.[1];
          if (origin) resolve(origin);
        }),
      );
      const outcome = await Promise.race([listening, ended]);
      if (typeof outcome !== 'string') throw new Error('The server did not start');
      server.origin = outcome;
    },
    async stop(signal: NodeJS.Signals) {
      child.kill(signal);
      await ended;
    },
  };
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

export type ServerProcess = ReturnType<typeof serverProcess>;
