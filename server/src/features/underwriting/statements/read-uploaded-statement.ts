import type { StatementReading } from '@agri/core/rules/statements';
import { FILE_KINDS } from '@agri/core/rules/uploads';
import type { Actor } from '../../../base/actor';
import type { Context } from '../../../base/context';
import { requireUploads } from '../../uploads/require-uploads';
import { readStatement } from './read-statement';

export async function readUploadedStatement(
  ctx: Context,
  actor: Actor,
  field: string,
  path: string,
): Promise<StatementReading> {
  await requireUploads(ctx, actor, field, [path], FILE_KINDS);
  return readStatement(await ctx.services.files.read(path));
}
