import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { postgresUrl } from '../testing/postgres';
import { scratchFolder, scratchPostgres } from '../testing/scratch';
import { readArguments } from './arguments';
import { explain } from './explain';

const main = fileURLToPath(new URL('main.ts', import.meta.url));

function launch(args: string[], env = {}) {
  const child = spawn(process.execPath, ['--import=tsx', main, ...args], {
    env: { ...process.env, DATABASE_URL: '', ADMIN_PHONE: '9800000001', ...env },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  return { child, output: () => output, ended: once(child, 'close').then(([code]) => ({ code, output })) };
}

const run = (args: string[], env = {}) => launch(args, env).ended;

async function serve(args: string[], env = {}) {
  const { child, output, ended } = launch([...args, '--port', '0'], env);
  const address = () => /is running at (http:\/\/127\.0\.0\.1:\d+)\/app\//.exec(output())?.[1];
  while (!address()) {
    if (await Promise.race([ended, once(child.stdout, 'data').then(() => false)])) throw new Error(output());
  }
  return {
    get: (path: string, headers = {}) => fetch(address() + path, { headers }),
    post: (path: string, body: object) =>
      fetch(address() + path, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(body),
      }).then((answer) => answer.json()),
    stop: (signal: NodeJS.Signals) => (child.kill(signal), ended),
  };
}

async function expectRefusal(ended, message: string) {
  const { code, output } = await ended;
  expect(output).toContain(message);
  expect(output).not.toMatch(/^\s+at /m);
  expect(code).toBe(1);
}

const databaseSetting = async () => (postgresUrl ? { DATABASE_URL: await scratchPostgres() } : {});

test.each([
  ['sell', 'There is no command "sell"'],
  ['serve --prot 80', "Unknown option '--prot'"],
  ['serve --port http', '--port takes a number'],
  ['serve --port 70000', '--port takes a number'],
  ['serve --data=', 'cannot be empty'],
  ['demo 4000', 'demo does not take "4000"'],
  ['backup', 'backup takes one folder'],
])('agri-market %s is explained', (line, message) => {
  expect(() => readArguments(line.split(' '))).toThrow(message);
});

test('a port that is taken, and a folder that cannot be made, are explained', async () => {
  const holder = createServer().listen(0, '127.0.0.1');
  await once(holder, 'listening');
  const [taken] = await once(createServer().listen(holder.address().port, '127.0.0.1'), 'error');
  holder.close();
  expect(explain(taken)).toContain('choose another with --port');
  expect(await mkdir(join(main, 'data')).catch(explain)).toMatch(/^Cannot use .*not a directory/);
});

test('--help succeeds, and a bad setting fails without a stack', async () => {
  expect(await run(['--help'])).toEqual({ code: 0, output: expect.stringContaining('agri-market serve') });
  await expectRefusal(run(['serve'], { DATABASE_URL: 'mysql://127.0.0.1' }), 'DATABASE_URL');
});

test('serve has no demo routes, stops cleanly, and keeps the demo off its data', async () => {
  const [data, env] = [await scratchFolder(), await databaseSetting()];
  const server = await serve(['serve', '--data', data], env);
  expect(await (await server.get('/health')).json()).toMatchObject({ demo: false });
  expect((await server.get('/demo/accounts')).status).toBe(404);
  const { paths } = await (await server.get('/openapi.json')).json();
  expect(Object.keys(paths).filter((path) => /^\/(demo|health)/.test(path))).toEqual(['/health']);

  const backup = run(['backup', join(await scratchFolder(), 'saved'), '--data', data], env);
  if (postgresUrl) expect((await backup).code).toBe(0);
  else await expectRefusal(backup, 'Stop the server first');

  expect((await server.stop('SIGTERM')).code).toBe(0);
  expect((await readdir(data)).filter((name) => name.startsWith('database.'))).toEqual([]);

  await expectRefusal(run(['demo', '--port', '0', '--data', data], env), 'This is real data');
  await rm(join(data, 'secrets.json'));
  await expectRefusal(run(['serve', '--port', '0', '--data', data], env), 'secrets.json is missing');
});

test('the demo moves whole through a backup, and serve refuses its data', { timeout: 600_000 }, async () => {
  const place = await scratchFolder();
  const [data, backup, restored] = ['data', 'backup', 'restored'].map((name) => join(place, name));
  const env = await databaseSetting();

  const demo = await serve(['demo', '--data', data]);
  const { items } = await (await demo.get('/demo/accounts')).json();
  const { phone } = items.find((account) => account.persona === 'buyer');
  await demo.post('/auth/request-code', { phone });
  const { code } = await (await demo.get(`/demo/sms/${phone}`)).json();
  const { token } = await demo.post('/auth/verify', { phone, code });
  const signedIn = async (server) =>
    (await (await server.get('/me', { authorization: `Bearer ${token}` })).json()).user;
  const before = await signedIn(demo);
  expect(before.phone).toBe(phone);
  expect((await demo.stop('SIGINT')).code).toBe(0);

  expect(await run(['backup', backup, '--data', data])).toMatchObject({ code: 0 });
  expect(await run(['restore', backup, '--data', restored], env)).toMatchObject({ code: 0 });
  expect(existsSync(join(restored, 'database'))).toBe(!postgresUrl);
  expect(await readdir(join(restored, 'files'))).toEqual(await readdir(join(data, 'files')));
  if (postgresUrl) {
    await expectRefusal(run(['restore', backup, '--data', join(place, 'again')], env), 'already holds data');
  }

  expect(await run(['audit', '--data', restored], env)).toEqual({
    code: 0,
    output: 'Stock and books add up.\n',
  });
  await expectRefusal(run(['serve', '--port', '0', '--data', restored], env), 'This is a demo’s data');
  const moved = await serve(['demo', '--data', restored], env);
  expect(await signedIn(moved)).toEqual(before);
  await moved.stop('SIGTERM');
});
