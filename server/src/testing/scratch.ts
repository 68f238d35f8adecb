import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { administer, postgresUrlOf } from './postgres';

/** An empty folder that goes when the test ends. */
export async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'agri-test-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** The address of an empty PostgreSQL database that goes when the test ends. */
export async function scratchPostgres(template = 'template1') {
  const name = `scratch_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name} template ${template}`);
  onTestFinished(() => administer(`drop database ${name} with (force)`));
  return postgresUrlOf(name);
}
