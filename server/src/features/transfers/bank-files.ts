import type { Read } from '@agri/core/contract/index';
import { sum, toDecimal } from '@agri/core/rules/decimal';
import { reference } from '@agri/core/rules/references';
import { and, count, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import type { Actor } from '../../base/actor';
import { logEvent } from '../../base/audit-log';
import type { Context } from '../../base/context';
import { toCsv } from '../../base/csv';
import type { Download } from '../../base/http/route';
import { keyset } from '../../base/paging';
import { found, refuse } from '../../base/refusal';
import { only } from '../../base/rows';
import { businesses } from '../../base/tables/accounts';
import { bankFiles, transfers } from '../../base/tables/transfers';
import { STAGES } from './desk';

const MAX_TRANSFERS_A_FILE = 1000;

// Read by the bank's software, so the same in every language.
const COLUMNS = ['Reference', 'Beneficiary name', 'Account number', 'IFSC', 'Amount', 'Purpose'];

const payee = eq(businesses.id, transfers.business_id);

function exportable(ctx: Context) {
  return ctx.db
    .select({ id: transfers.id, amount: transfers.amount })
    .from(transfers)
    .innerJoin(businesses, payee)
    .where(and(STAGES.to_export, isNotNull(businesses.bank_account_sealed)))
    .orderBy(transfers.number)
    .limit(MAX_TRANSFERS_A_FILE);
}

export async function listBankFiles(ctx: Context, query: Read<'GET /ops/bank-files', 'query'>) {
  const page = keyset(query, 'desc', bankFiles.number);
  const rows = await ctx.db
    .select()
    .from(bankFiles)
    .where(page.where)
    .orderBy(...page.orderBy)
    .limit(page.limit);
  const waiting = exportable(ctx).as('waiting');
  const next = only(
    await ctx.db
      .select({ transfers: count(), total: sql<number>`coalesce(sum(${waiting.amount}), 0)` })
      .from(waiting),
  );
  return { ...page.pageOf(rows, (row) => [row.number]), next };
}

export async function makeBankFile(ctx: Context, actor: Actor) {
  const waiting = await exportable(ctx).for('no key update', { of: transfers });
  if (!waiting.length) refuse('nothing_to_export');
  const size = { transfers: waiting.length, total: sum(waiting.map(({ amount }) => amount)) };
  const file = only(
    await ctx.db
      .insert(bankFiles)
      .values({ ...size, created_at: ctx.now })
      .returning(),
  );
  await ctx.db
    .update(transfers)
    .set({ bank_file_id: file.id, sent_at: ctx.now })
    .where(
      inArray(
        transfers.id,
        waiting.map(({ id }) => id),
      ),
    );
  await logEvent(ctx, actor, { event: 'bank_file_made', subject_id: file.id, details: size });
  return file;
}

/** A download can be lost, so it can be repeated. What is already settled is left out, so it cannot be paid twice. */
export async function bankFileCsv(ctx: Context, id: string): Promise<Download> {
  const file = found(await ctx.db.select().from(bankFiles).where(eq(bankFiles.id, id)));
  const rows = await ctx.db
    .select({ transfer: transfers, business: businesses })
    .from(transfers)
    .innerJoin(businesses, payee)
    .where(and(eq(transfers.bank_file_id, id), eq(transfers.status, 'created')))
    .orderBy(transfers.number);
  const lines = rows.map(({ transfer, business }) => [
    reference('transfer', transfer.number),
    business.legal_name,
    business.bank_account_sealed && ctx.services.vault.unseal(business.bank_account_sealed),
    business.bank_ifsc,
    toDecimal(transfer.amount),
    transfer.purpose,
  ]);
  return { name: `bank-file-${file.number}.csv`, bytes: toCsv([COLUMNS, ...lines]) };
}
