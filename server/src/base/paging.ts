import { asc, type Column, desc, is, SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { refuseField } from './refusal';

/** A column that is never null, or an expression that gives a whole number. */
type SortKey = Column | SQL;
type SortValue = number | string | Date;

const VALUES_BY_TYPE: Record<string, z.ZodType<number | string>> = {
  PgInteger: z.int32(),
  PgTimestamp: z.iso.datetime().startsWith('2'),
  PgDateString: z.iso.date().startsWith('2'),
  PgUUID: z.guid(),
};

function readCursor(cursor: string, keys: SortKey[]): (number | string)[] {
  try {
    const values = z.array(z.unknown()).parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    return keys.map((key, place) =>
      (VALUES_BY_TYPE[is(key, SQL) ? '' : key.columnType] ?? z.int()).parse(values[place]),
    );
  } catch {
    return refuseField('cursor', 'not_valid');
  }
}

/** Pages a list by its sort keys, the last of which must be unique, so that a deep page costs what the first does. */
export function keyset(
  query: { cursor?: string; limit: number },
  direction: 'asc' | 'desc',
  ...keys: SortKey[]
) {
  const from = query.cursor ? readCursor(query.cursor, keys) : undefined;
  const beyond = (values: unknown[] | undefined) =>
    from && sql`${keys} ${direction === 'asc' ? sql`>` : sql`<`} ${values}`;
  return {
    where: beyond(from),
    /** For a prepared query: the cursor's values, and `where` with placeholders in their place. */
    from,
    beyond,
    orderBy: keys.map(direction === 'asc' ? asc : desc),
    /** One row more than the page, to learn whether another follows. */
    limit: query.limit + 1,

    pageOf<Row>(rows: Row[], sortValues: (row: Row) => SortValue[]) {
      const items = rows.slice(0, query.limit);
      const last = rows.length > query.limit ? items.at(-1) : undefined;
      return {
        items,
        next_cursor: last ? Buffer.from(JSON.stringify(sortValues(last))).toString('base64url') : null,
      };
    },
  };
}

/** A list that is short by its nature, in the same shape as a paged one. */
export function wholeList<Item>(items: Item[]) {
  return { items, next_cursor: null };
}

/** A `like` pattern in which what the user typed matches only itself. */
export function containing(typed: string): string {
  return `%${typed.replace(/[\\%_]/g, '\\$&')}%`;
}
