import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { OperatorError } from '../operator-error';
import type { Database } from './connection';
import { migrate } from './migrations';

const MIGRATION_LOCK = 4_729_001;

// Drizzle reads pg's global parsers. Sums of paise stay far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

function createPool(url: string) {
  const pool = new pg.Pool({
    connectionString: url,
    application_name: 'agri-market',
    // Compiling a query takes longer than running any of ours.
    options: '-c timezone=UTC -c jit=off',
    max: 16,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
  });
  // A lost connection fails its query and is replaced. Left unheard, these events would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

async function migrateOnce(pool: pg.Pool, upTo?: number) {
  const client = await pool.connect().catch((error: unknown) => {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(`Cannot connect to the database in DATABASE_URL: ${message || String(code)}.`);
  });
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), upTo);
  } finally {
    // Ending the connection frees the lock.
    client.release(true);
  }
}

export async function openPostgres(url: string, upTo?: number): Promise<Database> {
  const pool = createPool(url);
  await migrateOnce(pool, upTo);

  const db = drizzle(pool);
  // One handle for each connection, so that its prepared queries outlive a transaction.
  const handles = new WeakMap<pg.PoolClient, NodePgDatabase>();
  // Drizzle keeps the connection when BEGIN fails, so each database restart would shrink the pool for good.
  db.transaction = async (work, options) => {
    const client = await pool.connect();
    try {
      const handle = handles.get(client) ?? drizzle(client);
      handles.set(client, handle);
      return await handle.transaction(work, options);
    } finally {
      client.release();
    }
  };
  return { db, maintain: () => Promise.resolve(), close: () => pool.end() };
}
