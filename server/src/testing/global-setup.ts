import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestProject } from 'vitest/node';
import { openDatabase } from '../base/database/database';
import { administer, postgresUrl, postgresUrlOf } from './postgres';

declare module 'vitest' {
  interface ProvidedContext {
    /** A migrated, empty database for each test to copy: a template's name, or a snapshot's path. */
    emptyDatabase: string;
  }
}

export default async function migrateOnce(project: TestProject) {
  if (postgresUrl) {
    const name = `template_${randomUUID().replaceAll('-', '')}`;
    await administer(`create database ${name}`);
    await (await openDatabase({ url: postgresUrlOf(name) })).close();
    project.provide('emptyDatabase', name);
    return () => administer(`drop database ${name} with (force)`);
  }
  const folder = await mkdtemp(join(tmpdir(), 'agri-snapshot-'));
  const path = join(folder, 'empty.tar');
  const database = await openDatabase({ memory: true });
  await writeFile(path, Buffer.from(await (await database.snapshot()).arrayBuffer()));
  await database.close();
  project.provide('emptyDatabase', path);
  return () => rm(folder, { recursive: true });
}
