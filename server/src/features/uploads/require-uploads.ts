import type { FileKind } from '@agri/core/rules/uploads';
import { and, eq, inArray } from 'drizzle-orm';
import type { Actor } from '../../base/actor';
import type { Context } from '../../base/context';
import { refuseField } from '../../base/refusal';
import { uploads } from '../../base/tables/uploads';
import { kindOf } from './links';

/** A record may name only files that its author uploaded. Otherwise naming one would be a way to read it. */
export async function requireUploads(
  ctx: Context,
  actor: Actor,
  field: string,
  paths: string[],
  kinds: readonly FileKind[] = ['image', 'pdf'],
): Promise<void> {
  if (!paths.length) return;
  const own = await ctx.db.$count(
    uploads,
    and(eq(uploads.user_id, actor.user.id), inArray(uploads.file_path, paths)),
  );
  if (own < new Set(paths).size) refuseField(field, 'unknown_file');
  if (paths.some((path) => !kinds.includes(kindOf(path))))
    refuseField(field, kinds.includes('pdf') ? 'wrong_file_kind' : 'photo_needed');
}
