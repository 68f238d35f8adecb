import { randomBytes } from 'node:crypto';
import { after, DAY } from '@agri/core/rules/dates';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import type { Actor } from '../../base/actor';
import type { Context } from '../../base/context';
import { refuse } from '../../base/refusal';
import { only } from '../../base/rows';
import { uploads } from '../../base/tables/uploads';
import { thumbnailOf } from './links';
import type { PreparedUpload } from './prepare-upload';

/** Anyone with a phone can sign in, so what one user can put on the disk is bounded. */
const MAX_BYTES_A_DAY = 500 * 1024 * 1024;

/** The file is on disk before its row commits, so no record ever names a file that is not there. */
export async function storeUpload(
  ctx: Context,
  actor: Actor,
  { extension, bytes, thumbnail }: PreparedUpload,
): Promise<string> {
  const user_id = actor.user.id;
  const { stored } = only(
    await ctx.db
      .select({ stored: sql<number>`coalesce(sum(${uploads.bytes}), 0)` })
      .from(uploads)
      .where(and(eq(uploads.user_id, user_id), gt(uploads.created_at, after(ctx.now, -DAY)))),
  );
  if (stored + bytes.length > MAX_BYTES_A_DAY) refuse('upload_quota');

  const file_path = `${randomBytes(16).toString('hex')}.${extension}`;
  await ctx.services.files.write(file_path, bytes);
  if (thumbnail) await ctx.services.files.write(thumbnailOf(file_path), thumbnail);
  await ctx.db.insert(uploads).values({ file_path, user_id, bytes: bytes.length, created_at: ctx.now });
  return file_path;
}

export async function removeUploads(ctx: Context, paths: string[]): Promise<void> {
  await ctx.db.delete(uploads).where(inArray(uploads.file_path, paths));
  ctx.afterCommit(async () => {
    for (const name of paths.flatMap((path) => [path, thumbnailOf(path)]))
      await ctx.services.files.remove(name);
  });
}
