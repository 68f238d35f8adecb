import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import writeFileAtomic from 'write-file-atomic';
import { z } from 'zod';
import type { Config } from './config';
import type { Db } from './database/database';
import { OperatorError } from './operator-error';
import { installation } from './tables/system';
import { openVault, type Vault } from './vault';

const secretsFile = z.object({ secret: z.base64url() });

const OTHER_MODE = {
  demo: 'This is real data, so the demo will not touch it. Give the demo another --data folder or database.',
  serve: 'This is a demo’s data, which cannot be served as real. Use another --data folder or database.',
};

/**
 * Marks new data with this mode and a new secret, or checks that existing data has both. The secret stays in
 * the data folder, so that a copy of the database alone opens no bank account.
 */
export function claimInstallation(db: Db, mode: Config['mode'], folder: string): Promise<Vault> {
  const path = join(folder, 'secrets.json');
  return db.transaction(async (tx) => {
    // Two servers that start together must not each make a secret.
    await tx.execute(sql`lock table ${installation} in exclusive mode`);
    const [claimed] = await tx.select().from(installation);
    if (claimed && claimed.mode !== mode) throw new OperatorError(OTHER_MODE[mode]);

    if (!existsSync(path)) {
      if (claimed)
        throw new OperatorError(
          `${path} is missing. Bank accounts cannot be read without it: restore it from a backup.`,
        );
      await writeFileAtomic(path, JSON.stringify({ secret: randomBytes(32).toString('base64url') }), {
        mode: 0o600,
      });
    }
    const vault = openVault(await readSecret(path));
    const secret_fingerprint = vault.digest('fingerprint', '');
    if (!claimed) await tx.insert(installation).values({ mode, secret_fingerprint });
    else if (claimed.secret_fingerprint !== secret_fingerprint) {
      throw new OperatorError(
        `${path} belongs to other data. Restore the one that was made with this database.`,
      );
    }
    return vault;
  });
}

async function readSecret(path: string): Promise<Buffer> {
  const text = await readFile(path, 'utf8');
  try {
    return Buffer.from(secretsFile.parse(JSON.parse(text)).secret, 'base64url');
  } catch {
    throw new OperatorError(`${path} is damaged. Restore it from a backup.`);
  }
}
