import pg from 'pg';

export const postgresUrl = process.env.TEST_DATABASE_URL;

export async function administer(statement: string) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export function postgresUrlOf(database: string) {
  const url = new URL(String(postgresUrl));
  url.pathname = database;
  return url.href;
}
