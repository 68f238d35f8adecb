import type { Faults, Persona } from '@agri/core/contract/demo';
import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { apiClient, signedInClient, type Api } from './api';
import { DemoServer } from './demo-server';
import { newDevice, watchForErrors, type Visit } from './visit';

export { expect };
export { attach, csv, downloaded, pdf, photo } from './files';
export { cutOffApi, goOffline, goOnline } from './visit';

/** A persona, or a phone number. */
type Who = Persona | (string & {});

interface Fixtures {
  /** Set with `test.use`, this runs `serve` on an empty database in place of the demo. */
  adminPhone: string | undefined;
  /** This test's own server, on a copy of the seeded demo. */
  server: DemoServer;
  /** The API as someone, for setting a test up. */
  api: (who: Who) => Promise<Api>;
  /** Opens the app signed out, on a new device. A console error there fails the test. */
  visit: (options?: Visit, token?: string) => Promise<Page>;
  /** Opens the app signed in, on a new device. Call it again for a second user. */
  signIn: (who: Who, options?: Visit) => Promise<Page>;
  demo: {
    advance: (hours: number) => Promise<void>;
    faults: (switches: Partial<Faults>) => Promise<void>;
    codeSentTo: (phone: string) => Promise<string>;
  };
}

export const test = base.extend<Fixtures>({
  adminPhone: [undefined, { option: true }],

  server: [
    async ({ adminPhone }, use, info) => {
      const server = await (adminPhone
        ? DemoServer.launchService(adminPhone)
        : DemoServer.launch(process.env.E2E_DEMO_DATA));
      await use(server);
      if (info.status !== info.expectedStatus) console.log(server.log);
      await server.discard();
    },
    { timeout: 120_000 },
  ],

  api: async ({ server }, use) => {
    const clients: Record<string, Promise<Api>> = {};
    await use((who) => (clients[who] ??= signedInClient(server.url, who)));
  },

  visit: async ({ browser, server }, use) => {
    const pages: Page[] = [];
    const errors: string[] = [];
    await use(async (options = {}, token) => {
      const page = await newDevice(browser, server.url, options, token);
      pages.push(page);
      watchForErrors(page, (error) => errors.push(error));
      await page.goto(`/app/${options.path ?? ''}`);
      return page;
    });
    for (const page of pages) await page.context().close();
    expect(errors, 'errors in the browser').toEqual([]);
  },

  signIn: async ({ api, visit }, use) => {
    await use(async (who, options) => visit(options, (await api(who)).token));
  },

  demo: async ({ server }, use) => {
    const { get, post } = apiClient(server.url);
    await use({
      advance: (hours) => post('/demo/clock', { advance_hours: hours }),
      faults: (switches) => post('/demo/faults', switches),
      codeSentTo: async (phone) => (await get(`/demo/sms/${encodeURIComponent(phone)}`)).code,
    });
  },
});

/** Fails on anything serious that axe finds on the screen. */
export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
  expect(serious).toEqual([]);
}
