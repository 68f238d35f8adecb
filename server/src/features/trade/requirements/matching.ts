import { and, arrayContains, eq, exists, inArray, isNull, ne, or, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../../base/context';
import { type Business, businesses } from '../../../base/tables/accounts';
import { lots } from '../../../base/tables/lots';
import { type Requirement, requirements } from '../../../base/tables/trade';

// A supplier matches a requirement if it is verified, and deals in or lists the commodity.

const live = eq(lots.status, 'live');

export function matchingSupplier(ctx: Context, supplier: Business): SQL | undefined {
  if (supplier.status !== 'verified' || !supplier.roles.includes('supplier')) return sql`false`;
  const listed = ctx.db
    .select({ id: lots.commodity_id })
    .from(lots)
    .where(and(eq(lots.supplier_id, supplier.id), live));
  return and(
    ne(requirements.buyer_id, supplier.id),
    or(
      inArray(requirements.commodity_id, supplier.commodity_ids),
      inArray(requirements.commodity_id, listed),
    ),
  );
}

export async function suppliersMatching(
  ctx: Context,
  { buyer_id, commodity_id }: Requirement,
): Promise<string[]> {
  const listing = ctx.db
    .select({ id: lots.id })
    .from(lots)
    .where(and(eq(lots.supplier_id, businesses.id), eq(lots.commodity_id, commodity_id), live));
  const matches = await ctx.db
    .select({ id: businesses.id })
    .from(businesses)
    .where(
      and(
        eq(businesses.status, 'verified'),
        isNull(businesses.deletion_requested_at),
        ne(businesses.id, buyer_id),
        arrayContains(businesses.roles, ['supplier']),
        or(arrayContains(businesses.commodity_ids, [commodity_id]), exists(listing)),
      ),
    );
  return matches.map(({ id }) => id);
}
