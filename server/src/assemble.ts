import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { FEATURES, gathered } from './all-features';
import type { Services } from './base/context';
import { openFileStore } from './base/file-store';
import { forgetOldAnswers } from './base/http/first-answers';
import { type Route, route } from './base/http/route';
import { createHttpServer } from './base/http/server';
import { claimInstallation } from './base/installation';
import { inRounds } from './base/jobs';
import { loadCommodities } from './features/catalogue/load-commodities';
import { home } from './features/home/feature';

/** What differs between the real service, the demo and tests. */
export type Surroundings = Pick<Services, 'config' | 'db' | 'clock' | 'log' | 'sms' | 'provider'>;

export async function openServices(surroundings: Surroundings): Promise<Services> {
  const { config, db } = surroundings;
  const files = await openFileStore(join(config.data, 'files'));
  const vault = await claimInstallation(db, config.mode, config.data);
  await loadCommodities(db);
  return { ...surroundings, files, vault, settlements: gathered('settlements') };
}

const health = route('GET /health', async (ctx) => {
  await ctx.db.execute(sql`select 1`);
  return { demo: ctx.services.config.mode === 'demo', now: ctx.now };
});

export const ROUTES: Route[] = [
  health,
  ...[...FEATURES, home(gathered('openActions'), gathered('queues'))].flatMap(
    (feature) => feature.routes ?? [],
  ),
];

export const JOBS = [forgetOldAnswers, ...FEATURES.flatMap((feature) => feature.jobs ?? [])];

/** The whole product over one set of services, not yet listening. */
export async function assemble(services: Services, extraRoutes: Route[] = []) {
  return {
    services,
    server: await createHttpServer(services, [...ROUTES, ...extraRoutes]),
    runJobs: inRounds(services, JOBS),
  };
}

export type Product = Awaited<ReturnType<typeof assemble>>;
