import { eq, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Db } from './database/database';

/** The row of a query that cannot come back empty, such as an insert. */
export function only<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('A row that must exist was not there');
  return row;
}

interface Preparable<Rows> {
  prepare(name: string): { execute(values?: Record<string, unknown>): Promise<Rows> };
}

let statements = 0;

/** A hot query with `sql.placeholder`s in it, built and planned once for each connection rather than for each use. */
export function prepared<Rows>(build: (db: Db) => Preparable<Rows>) {
  const name = `statement_${++statements}`;
  const built = new WeakMap<object, ReturnType<Preparable<Rows>['prepare']>>();
  return (db: Db, values?: Record<string, unknown>): Promise<Rows> => {
    const query = built.get(db._.session) ?? build(db).prepare(name);
    built.set(db._.session, query);
    return query.execute(values);
  };
}

/** Prepared reads of a table by id. Each gives that one row, or none. */
export function rowsById<Table extends PgTable & { id: PgColumn }>(table: Table) {
  const source: PgTable = table;
  const select = (db: Db) =>
    db
      .select()
      .from(source)
      .where(eq(table.id, sql.placeholder('id')));
  const read = prepared(select);
  const lock = prepared((db) => select(db).for('no key update'));
  return {
    read: (db: Db, id: string): Promise<Table['$inferSelect'][]> => read(db, { id }),
    lock: (db: Db, id: string): Promise<Table['$inferSelect'][]> => lock(db, { id }),
  };
}
