import type { Language } from '@agri/core/locales/languages';
import type { Day } from '@agri/core/rules/dates';
import { INVOICE_KINDS, PURCHASE_KINDS } from '@agri/core/rules/documents';
import { reference } from '@agri/core/rules/references';
import { gstOn } from '@agri/core/rules/tax';
import { and, between, eq, inArray, min, sql } from 'drizzle-orm';
import type { Context } from '../../base/context';
import type { CsvCell } from '../../base/csv';
import { businesses } from '../../base/tables/accounts';
import { commodities } from '../../base/tables/catalogue';
import { tradeDocuments } from '../../base/tables/documents';
import { type LedgerAccount, ledgerLines } from '../../base/tables/ledger';
import { archivedPapers } from '../../base/tables/privacy';
import { receivables } from '../../base/tables/receivables';
import { orders } from '../../base/tables/trade';
import { say, sayWithin } from '../../base/words';
import { splitGst } from '../documents/contents';
import { ABROAD } from '../documents/portal/latin';

export interface Period {
  from: Day;
  to: Day;
}

/** Paise, kilograms and basis points, in the units that a spreadsheet shows. */
export const inUnits = (...figures: number[]) => figures.map((figure) => figure / 100);

/** Tax returns need the party's name even after its data is deleted, and the archive still has it. */
const archivedParty = { name: archivedPapers.party_name, gstin: archivedPapers.party_gstin };
const ofDeletedParty = and(
  eq(archivedPapers.document_id, tradeDocuments.id),
  eq(archivedPapers.business_id, tradeDocuments.business_id),
);

/** One row a paper. A credit note counts against the sale. */
export async function salesRegister(
  ctx: Context,
  { from, to }: Period,
  language: Language,
): Promise<CsvCell[][]> {
  const t = sayWithin(language, 'reports.columns');
  const papers = await ctx.db
    .select({ paper: tradeDocuments, archived: archivedParty })
    .from(tradeDocuments)
    .leftJoin(archivedPapers, ofDeletedParty)
    .where(
      and(
        between(tradeDocuments.issued_on, from, to),
        inArray(tradeDocuments.kind, [...INVOICE_KINDS, 'credit_note']),
      ),
    )
    .orderBy(tradeDocuments.issued_on, tradeDocuments.position);
  const columns = [
    'date',
    'paper',
    'number',
    'order',
    'buyer',
    'gstin',
    'placeOfSupply',
    'hsn',
    'rate',
    'taxable',
    'cgst',
    'sgst',
    'igst',
    'total',
  ] as const;
  return [
    columns.map((column) => t(column)),
    ...papers.map(({ paper: { issued_on, kind, number, content }, archived }) => {
      const { gst } = content;
      const buyer = archived ?? content.buyer;
      const amounts = [content.taxable, gst.cgst, gst.sgst, gst.igst, content.total];
      return [
        issued_on,
        say(language, `documents.kinds.${kind}`),
        number,
        reference('order', content.order_number),
        buyer.name,
        buyer.gstin,
        content.place_of_supply ?? ABROAD.state,
        content.goods.hsn_code,
        ...inUnits(content.gst_pct, ...amounts.map((amount) => (kind === 'credit_note' ? -amount : amount))),
      ];
    }),
  ];
}

const bookedTo = (account: LedgerAccount) =>
  sql`coalesce(sum(${ledgerLines.amount}) filter (where ${ledgerLines.account} = ${account}), 0)`.mapWith(
    Number,
  );

/** One row a ledger entry, since a purchase is booked at delivery and its statement comes only when it is final. */
export async function purchaseRegister(
  ctx: Context,
  { from, to }: Period,
  language: Language,
): Promise<CsvCell[][]> {
  const t = sayWithin(language, 'reports.columns');
  const entries = await ctx.db
    .select({
      date: ledgerLines.value_date,
      taxable: bookedTo('purchases'),
      tax: bookedTo('gst_input'),
      order: {
        number: orders.number,
        rate: orders.supplier_gst_pct,
        withinState: orders.purchase_within_state,
      },
      supplier: { name: businesses.legal_name, gstin: businesses.gstin },
      archived: archivedParty,
      hsn: commodities.hsn_code,
      statement: {
        kind: tradeDocuments.kind,
        number: tradeDocuments.number,
        content: tradeDocuments.content,
      },
    })
    .from(ledgerLines)
    .innerJoin(receivables, eq(receivables.id, ledgerLines.subject_id))
    .innerJoin(orders, eq(orders.id, receivables.order_id))
    .innerJoin(businesses, eq(businesses.id, orders.supplier_id))
    .innerJoin(commodities, eq(commodities.id, orders.commodity_id))
    .leftJoin(
      tradeDocuments,
      and(eq(tradeDocuments.order_id, orders.id), inArray(tradeDocuments.kind, PURCHASE_KINDS)),
    )
    .leftJoin(archivedPapers, ofDeletedParty)
    .where(
      and(
        between(ledgerLines.value_date, from, to),
        inArray(ledgerLines.account, ['purchases', 'gst_input']),
      ),
    )
    .groupBy(
      ledgerLines.entry_id,
      ledgerLines.value_date,
      orders.id,
      businesses.id,
      commodities.id,
      tradeDocuments.id,
      archivedPapers.id,
    )
    .orderBy(ledgerLines.value_date, min(ledgerLines.id));
  const columns = [
    'date',
    'number',
    'order',
    'supplier',
    'gstin',
    'hsn',
    'rate',
    'taxable',
    'cgst',
    'sgst',
    'igst',
    'total',
    'reverseCharge',
  ] as const;
  return [
    columns.map((column) => t(column)),
    ...entries.map(({ date, taxable, tax, order, supplier, archived, hsn, statement }) => {
      const { cgst, sgst, igst } = splitGst(tax, order.withinState);
      const { name, gstin } = archived ?? statement?.content.seller ?? supplier;
      const reverseCharge =
        statement?.kind === 'self_invoice'
          ? gstOn(Math.abs(taxable), statement.content.gst_pct, order.withinState).total
          : 0;
      return [
        date,
        statement?.number,
        reference('order', order.number),
        name,
        gstin,
        hsn,
        ...inUnits(order.rate, taxable, cgst, sgst, igst, taxable + tax, Math.sign(taxable) * reverseCharge),
      ];
    }),
  ];
}
