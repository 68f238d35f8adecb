import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const cli = process.env.E2E_CLI ?? 'dist/server/agri-market.js';

const newFolder = () => mkdtemp(join(tmpdir(), 'agri-e2e-'));

/** The real command line, on a data folder of its own. It runs the demo, unless it has an administrator. */
export class DemoServer {
  url = '';
  log = '';
  private child?: ChildProcess;

  private constructor(
    readonly data: string,
    private readonly adminPhone?: string,
  ) {}

  /** Starts on a copy of a seeded folder, or seeds a new one. */
  static async launch(snapshot?: string) {
    const server = new DemoServer(await newFolder());
    if (snapshot) await cp(snapshot, server.data, { recursive: true });
    return server.startOrDiscard();
  }

  /** Starts `serve` on an empty database. */
  static async launchService(adminPhone: string) {
    return new DemoServer(await newFolder(), adminPhone).startOrDiscard();
  }

  private async startOrDiscard() {
    await this.start().catch(async (error: unknown) => {
      await this.discard();
      throw error;
    });
    return this;
  }

  /** After `stop`, it comes back at the same address with the same data. */
  async start() {
    const port = this.url ? new URL(this.url).port : '0';
    const command = this.adminPhone ? 'serve' : 'demo';
    const child = spawn(process.execPath, [cli, command, '--port', port, '--data', this.data], {
      env: { ...process.env, DATABASE_URL: undefined, SMS_URL: undefined, ADMIN_PHONE: this.adminPhone },
    });
    this.child = child;
    this.log = '';
    this.url = await new Promise((resolve, reject) => {
      const listen = (text: string) => {
        this.log += text;
        const address = /is running at (http:\/\/[^/\s]+)/.exec(text)?.[1];
        if (address) resolve(address);
      };
      for (const output of [child.stdout, child.stderr]) output.setEncoding('utf8').on('data', listen);
      child.on('close', () => {
        reject(new Error(`The server did not start:\n${this.log}`));
      });
    });
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM') {
    if (this.child?.kill(signal)) await once(this.child, 'exit');
  }

  async discard() {
    await this.stop('SIGKILL');
    await rm(this.data, { recursive: true, force: true });
  }
}
