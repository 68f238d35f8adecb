import { resolve } from 'node:path';
import { field } from '@agri/core/contract/ask';
import { phoneRule } from '@agri/core/rules/identifiers';
import { z } from 'zod';
import { OperatorError } from './operator-error';
import { packagePath } from './paths';

/** As `--data`: keeps nothing once the server stops. */
export const IN_MEMORY = ':memory:';

const environment = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  ADMIN_PHONE: field(phoneRule).optional(),
  SMS_URL: z.url({ protocol: /^https?$/ }).optional(),
  SMS_TOKEN: z.string().optional(),
  /** Addresses or ranges, comma-separated, whose X-Forwarded-For header is believed. */
  TRUST_PROXY: z.string().optional(),
  /** For each sign-in, or each address before sign-in. 0 turns the limit off. */
  REQUESTS_PER_MINUTE: z.coerce.number().int().min(0).optional(),
  METRICS_TOKEN: z.string().min(16).optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).optional(),
  WEB_APP_DIR: z.string().optional(),
});

interface Flags {
  mode: 'demo' | 'serve';
  port?: number;
  host?: string;
  data?: string;
}

export function readConfig(
  { mode, port = 4000, host = '127.0.0.1', data }: Flags,
  variables: NodeJS.ProcessEnv,
) {
  const read = environment.safeParse(
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value)),
  );
  if (!read.success) {
    const faults = read.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
    throw new OperatorError(`These settings cannot be used.\n${faults.join('\n')}`);
  }
  const env = read.data;
  const demo = mode === 'demo';
  return {
    mode,
    port,
    host,
    data: data === IN_MEMORY ? data : resolve(data ?? (demo ? 'demo-data' : 'data')),
    databaseUrl: env.DATABASE_URL,
    adminPhone: env.ADMIN_PHONE,
    // The demo's phone numbers are invented, so it never sends to a gateway.
    smsGateway: env.SMS_URL && !demo ? { url: env.SMS_URL, token: env.SMS_TOKEN } : undefined,
    trustProxy: env.TRUST_PROXY ?? false,
    requestsPerMinute: env.REQUESTS_PER_MINUTE ?? (demo ? 0 : 1200),
    metricsToken: env.METRICS_TOKEN,
    logLevel: env.LOG_LEVEL ?? (demo ? 'warn' : 'info'),
    webAppDir: resolve(env.WEB_APP_DIR ?? packagePath('dist', 'web')),
  };
}

export type Config = ReturnType<typeof readConfig>;
