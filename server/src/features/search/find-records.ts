import type { Read } from '@agri/core/contract/index';
import { latinDigits } from '@agri/core/rules/decimal';
import { gstinRule, panInGstin, panRule, phoneRule } from '@agri/core/rules/identifiers';
import { and, eq, inArray, isNull, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../base/context';
import { keyset } from '../../base/paging';
import { businesses, NAME_WORDS, users } from '../../base/tables/accounts';
import { orders } from '../../base/tables/trade';
import { latestOrders } from './order-rows';

/** The shape of what was typed says which index to ask. */
function matching(ctx: Context, typed: string): SQL | undefined {
  const gstin = gstinRule(typed);
  if ('value' in gstin)
    return and(eq(businesses.pan, panInGstin(gstin.value)), eq(businesses.gstin, gstin.value));
  const pan = panRule(typed);
  if ('value' in pan) return eq(businesses.pan, pan.value);
  const phone = phoneRule(typed);
  if ('value' in phone)
    return inArray(
      businesses.id,
      ctx.db.select({ id: users.business_id }).from(users).where(eq(users.phone, phone.value)),
    );
  if (!typed.trim()) return undefined;
  const beginnings = (typed.normalize('NFC').match(/[\p{L}\p{M}\p{N}]+/gu) ?? []).map((word) => `${word}:*`);
  return sql`${NAME_WORDS} @@ to_tsquery('simple', ${beginnings.join(' & ')})`;
}

/** With nothing typed, the newest businesses. An order whose number was typed comes first. */
export async function findRecords(ctx: Context, query: Read<'GET /ops/search', 'query'>) {
  const paging = keyset(query, 'desc', businesses.number);
  const rows = await ctx.db
    .select()
    .from(businesses)
    .where(and(matching(ctx, query.q), isNull(businesses.deleted_at), paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  const { items, next_cursor } = paging.pageOf(rows, (row) => [row.number]);

  const number = /^(?:AM)?[\s-]*(\d{1,9})$/i.exec(latinDigits(query.q).trim())?.[1];
  const numbered = number && !query.cursor ? await latestOrders(ctx, eq(orders.number, Number(number))) : [];
  return {
    items: [
      ...numbered.map((order) => ({ ...order, kind: 'order' as const })),
      ...items.map((business) => ({ ...business, kind: 'business' as const })),
    ],
    next_cursor,
  };
}
