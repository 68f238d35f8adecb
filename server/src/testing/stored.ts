import { readdir } from 'node:fs/promises';
import { sql } from 'drizzle-orm';
import { tableNamed, tableNames } from '../base/backup/tables';
import type { Db } from '../base/database/database';
import type { TestStage } from './stage';

/** Gives a function that reads every table, each as one text, in a single query. */
export async function tableReader(db: Db): Promise<() => Promise<Record<string, string>>> {
  const parts = (await tableNames(db)).map(
    (name) =>
      sql`select ${name}::text as name, coalesce(string_agg(t::text, ' ' order by t::text), '') as content from ${tableNamed(name)} t`,
  );
  return async () => {
    const { rows } = await db.execute<{ name: string; content: string }>(sql.join(parts, sql` union all `));
    return Object.fromEntries(rows.map(({ name, content }) => [name, content]));
  };
}

/** The names of the tables and stored files that hold any of `words`. */
export async function placesHolding({ db, services }: TestStage, words: string[]): Promise<string[]> {
  const contents = await (await tableReader(db))();
  for (const name of await readdir(services.files.folder))
    contents[name] = (await services.files.read(name)).toString();
  return Object.entries(contents)
    .filter(([, content]) => words.some((word) => content.includes(word)))
    .map(([name]) => name)
    .sort();
}
