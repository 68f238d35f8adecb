import { eq } from 'drizzle-orm';
import type { Context } from '../../../base/context';
import { sessions, smsCodes, type User, users } from '../../../base/tables/accounts';
import { chatMessages, tickets } from '../../../base/tables/support';
import { firstAnswers } from '../../../base/tables/system';
import { uploads } from '../../../base/tables/uploads';
import { removeUploads } from '../../uploads/store-upload';

/** The row stays for the audit log. Its phone is free to sign up again, as a stranger. */
export async function eraseUser(ctx: Context, { id, phone }: User): Promise<void> {
  for (const table of [sessions, chatMessages, tickets, firstAnswers])
    await ctx.db.delete(table).where(eq(table.user_id, id));
  await ctx.db.delete(smsCodes).where(eq(smsCodes.phone_digest, ctx.services.vault.digest('phone', phone)));

  const files = await ctx.db.select().from(uploads).where(eq(uploads.user_id, id));
  await removeUploads(
    ctx,
    files.map((file) => file.file_path),
  );

  await ctx.db
    .update(users)
    .set({ phone: `deleted ${id}`, business_id: null, muted_topics: [] })
    .where(eq(users.id, id));
}
