import { sql } from 'drizzle-orm';
import { describe, expect, onTestFinished, test } from 'vitest';
import { isDiskFull, isUnavailable, openDatabase, violatedConstraint } from './database';
import { knownMigrations } from './migrations';
import { administer, postgresUrl } from '../../testing/postgres';
import { scratchPostgres } from '../../testing/scratch';

async function open(url?: string) {
  const database = await openDatabase(url ? { url } : { memory: true });
  onTestFinished(() => database.close());
  return database.db;
}
const failureOf = (query: Promise<unknown>) => query.catch((error) => error);

test('both drivers give the same values and name the constraint that refused a write', async () => {
  const db = await open(postgresUrl && (await scratchPostgres()));
  await db.execute(sql`create table sacks (paise bigint constraint sacks_positive check (paise > 0))`);
  await db.execute(sql`insert into sacks values (9000000000000), (1)`);

  const { rows } = await db.execute(sql`
    select count(*) as sacks, sum(paise) as paise, date '2026-03-31' as day,
      timestamptz '2026-04-01 00:00+05:30' as moment
    from sacks`);
  expect(rows).toEqual([
    { sacks: 2, paise: 9_000_000_000_001, day: '2026-03-31', moment: '2026-03-31 18:30:00+00' },
  ]);

  const refusal = await failureOf(db.execute(sql`insert into sacks values (0)`));
  expect(violatedConstraint(refusal)).toBe('sacks_positive');
  expect([isUnavailable(refusal), isDiskFull(refusal)]).toEqual([false, false]);

  const full = await failureOf(db.execute(sql`do $$ begin raise disk_full; end $$`));
  expect([isDiskFull(full), violatedConstraint(full)]).toEqual([true, undefined]);

  for (const table of ['ledger_lines', 'audit_log']) {
    const rewrite = await failureOf(db.execute(sql`delete from ${sql.identifier(table)}`));
    expect(rewrite.cause.message).toBe(`${table} is append-only`);
  }
});

describe.runIf(postgresUrl)('on PostgreSQL', () => {
  test('servers that start together migrate once', async () => {
    const url = await scratchPostgres();
    const [db] = await Promise.all([open(url), open(url), open(url)]);
    const { rows } = await db.execute(sql`select count(*) from drizzle.__drizzle_migrations`);
    expect(rows).toEqual([{ count: knownMigrations().length }]);
  });

  test('data from a newer version is refused', async () => {
    const url = await scratchPostgres();
    const db = await open(url);
    await db.execute(sql`insert into drizzle.__drizzle_migrations (hash, created_at) values ('', 9e12)`);
    await expect(openDatabase({ url })).rejects.toThrow('newer version');
  });

  test('losing more connections than the pool holds leaves it working', async () => {
    const url = await scratchPostgres();
    const db = await open(url);
    const name = new URL(url).pathname.slice(1);
    for (let round = 0; round < 20; round++) {
      const failure = await failureOf(
        db.transaction(async (tx) => {
          await administer(
            `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`,
          );
          await tx.execute(sql`select 1`);
        }),
      );
      expect(isUnavailable(failure)).toBe(true);
    }
    expect((await db.transaction((tx) => tx.execute(sql`select 1 as up`))).rows).toEqual([{ up: 1 }]);
  });
});
