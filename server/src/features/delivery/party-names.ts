import { sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { businesses } from '../../base/tables/accounts';
import { orders } from '../../base/tables/trade';

const nameOf = (party: PgColumn) =>
  sql`(select ${businesses.legal_name} from ${businesses} where ${businesses.id} = ${party})`;

// Nested, so that Drizzle keeps the table names that tell the two `id` columns apart.
export const partyNames = {
  buyer_name: sql<string>`${nameOf(orders.buyer_id)}`,
  supplier_name: sql<string>`${nameOf(orders.supplier_id)}`,
};
