import { MINUTE } from '@agri/core/rules/dates';
import type { FileKind } from '@agri/core/rules/uploads';
import type { Context } from '../../base/context';
import type { Download } from '../../base/http/route';
import { refuse } from '../../base/refusal';

const LINK_LIFE = 15 * MINUTE;

export function kindOf(file_path: string): FileKind {
  if (file_path.endsWith('.jpg')) return 'image';
  return file_path.endsWith('.pdf') ? 'pdf' : 'sheet';
}

export const thumbnailOf = (file_path: string) => `${file_path}.webp`;

const signed = (file_path: string, until?: number) => `${file_path} ${until ?? 'for good'}`;

function addresses(ctx: Context, file_path: string, until?: number) {
  const signature = ctx.services.vault.digest('file', signed(file_path, until));
  const url = `/files/${file_path}?signature=${signature}${until ? `&until=${until}` : ''}`;
  const kind = kindOf(file_path);
  return { file_path, kind, url, thumbnail_url: kind === 'image' ? `${url}&size=thumbnail` : null };
}

/** For a reader who is entitled to the file. It holds steady for a while, so that the app can cache the picture. */
export function linkTo(ctx: Context, file_path: string) {
  return addresses(ctx, file_path, (Math.ceil(ctx.now.getTime() / LINK_LIFE) + 1) * LINK_LIFE);
}

/** For an approved photo only: an address that cannot be guessed and never changes. */
export function lastingLinkTo(ctx: Context, file_path: string) {
  return addresses(ctx, file_path);
}

interface Link {
  signature: string;
  until?: number;
  size: 'full' | 'thumbnail';
}

export async function followLink(
  ctx: Context,
  file_path: string,
  { signature, until, size }: Link,
): Promise<Download> {
  const lapsed = until !== undefined && until < ctx.now.getTime();
  if (lapsed || !ctx.services.vault.matches(signature, 'file', signed(file_path, until))) refuse('not_found');
  const name = size === 'thumbnail' ? thumbnailOf(file_path) : file_path;
  const bytes = await ctx.services.files.read(name).catch((error: unknown) => {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') refuse('not_found');
    throw error;
  });
  return { name, bytes, keepForGood: until === undefined };
}
