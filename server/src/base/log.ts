import { type Logger, pino } from 'pino';
import type { Config } from './config';

/** A failed query's message and fields quote its values, so only what locates the fault is kept. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint, query } = error as { code?: string; constraint?: string; query?: string };
  const fromDatabase = query !== undefined || 'severity' in error;
  return {
    type: error.name,
    message: fromDatabase ? query : error.message,
    code,
    constraint,
    stack: error.stack?.split('\n').filter((line) => line.startsWith('    at ')),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

export function createLog(level: Config['logLevel']): Logger {
  return pino({ level, base: undefined, serializers: { err: describeError } });
}
