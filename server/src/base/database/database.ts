import type { Database, MemoryDatabase, Prepare } from './connection';

export type { Database, Db } from './connection';
export { isDiskFull, isUnavailable, violatedConstraint } from './failures';

interface InMemory {
  memory: true;
  snapshot?: Blob;
}
export type DatabaseLocation = { url: string } | { folder: string; prepare?: Prepare } | InMemory;

/**
 * Opens a database and brings its schema up to date, or only as far as the first `upTo` migrations.
 * Only the driver in use is loaded.
 */
export function openDatabase(where: InMemory): Promise<MemoryDatabase>;
export function openDatabase(where: DatabaseLocation, upTo?: number): Promise<Database>;
export async function openDatabase(where: DatabaseLocation, upTo?: number): Promise<Database> {
  if ('url' in where) return (await import('./postgres')).openPostgres(where.url, upTo);
  const { openFolder, openMemory } = await import('./embedded');
  return 'folder' in where ? openFolder(where.folder, where.prepare, upTo) : openMemory(where.snapshot);
}
