import { INVOICE_KINDS, SERIES } from '@agri/core/rules/documents';
import { and, eq, inArray, like, ne, sql, sum } from 'drizzle-orm';
import type { Feature } from '../../base/feature';
import { documentSeries, tradeDocuments } from '../../base/tables/documents';
import { ledgerLines } from '../../base/tables/ledger';

const { kind, number, content, order_id } = tradeDocuments;

export const invariants: Feature['invariants'] = {
  'Every number of a series is on a paper': ({ db }) => {
    const prefix = sql<string>`${documentSeries.series} || '/' || substr(${documentSeries.financial_year}, 3)`;
    return db
      .select({ id: prefix })
      .from(documentSeries)
      .leftJoin(
        tradeDocuments,
        and(like(number, sql`${prefix} || '/%'`), sql`${kind} in ${Object.keys(SERIES)}`),
      )
      .groupBy(documentSeries.series, documentSeries.financial_year)
      .having(ne(documentSeries.last, sql`count(distinct ${number})`));
  },
  'An order’s invoice less its credit notes is its sale in the ledger': ({ db }) => {
    const booked = db
      .select({ amount: sum(ledgerLines.amount) })
      .from(ledgerLines)
      .where(
        and(eq(ledgerLines.subject_id, order_id), inArray(ledgerLines.account, ['sales', 'gst_output'])),
      );
    const billed = sql`sum((${content} ->> 'total')::bigint * case ${kind} when 'credit_note' then -1 else 1 end)`;
    return db
      .select({ id: order_id })
      .from(tradeDocuments)
      .where(inArray(kind, [...INVOICE_KINDS, 'credit_note']))
      .groupBy(order_id)
      .having(sql`${billed} + coalesce(${booked}, 0) <> 0`);
  },
};
