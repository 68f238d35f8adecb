import type { Db } from './database/database';

/** The row of a query that cannot come back empty, such as an insert. */
export function only<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('A row that must exist was not there');
  return row;
}

/** Builds a hot query once for each database, rather than for each request. Inside a transaction it gains nothing. */
export function preparedOnce<Query>(build: (db: Db) => Query): (db: Db) => Query {
  const built = new WeakMap<Db, Query>();
  return (db) => {
    const query = built.get(db) ?? build(db);
    built.set(db, query);
    return query;
  };
}
