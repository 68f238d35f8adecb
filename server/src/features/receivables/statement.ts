import type { Read } from '@agri/core/contract/index';
import { reference } from '@agri/core/rules/references';
import { and, between, eq, inArray, lt, sql } from 'drizzle-orm';
import type { Member } from '../../base/actor';
import type { Context } from '../../base/context';
import { toCsv } from '../../base/csv';
import type { Download } from '../../base/http/route';
import { renderPdf } from '../../base/pdf';
import { refuseField, refuseInput } from '../../base/refusal';
import { only } from '../../base/rows';
import { ledgerLines } from '../../base/tables/ledger';
import { receivables } from '../../base/tables/receivables';
import { orders } from '../../base/tables/trade';
import { formatsIn, sayWithin } from '../../base/words';

type Period = Read<'GET /supplier-statement', 'query'>;

const MAX_LINES = { pdf: 1000, csv: 100_000 };

const CAUSES = [
  'purchase',
  'reweighed',
  'deduction',
  'payout',
  'early_payment_fee',
  'fee_reversed',
  'debt_repayment',
  'debt_surplus',
] as const;

/** Read straight from the ledger, so that the two cannot differ. What the platform owes is positive. */
async function readAccount(ctx: Context, supplierId: string, { from, to, format }: Period) {
  const account = and(
    eq(ledgerLines.business_id, supplierId),
    inArray(ledgerLines.account, ['supplier_payable', 'supplier_debt']),
  );
  const owed = sql<number>`coalesce(-sum(${ledgerLines.amount}), 0)`;
  const opening = only(
    await ctx.db
      .select({ owed })
      .from(ledgerLines)
      .where(and(account, lt(ledgerLines.value_date, from))),
  ).owed;
  const entries = await ctx.db
    .select({
      day: ledgerLines.value_date,
      cause: ledgerLines.cause,
      order_number: orders.number,
      commodity_id: orders.commodity_id,
      amount: owed,
    })
    .from(ledgerLines)
    .leftJoin(receivables, eq(receivables.id, ledgerLines.subject_id))
    .leftJoin(orders, eq(orders.id, receivables.order_id))
    .where(and(account, between(ledgerLines.value_date, from, to)))
    .groupBy(ledgerLines.entry_id, ledgerLines.value_date, ledgerLines.cause, orders.id)
    .having(sql`${owed} <> 0`)
    .orderBy(ledgerLines.value_date, sql`min(${ledgerLines.id})`)
    .limit(MAX_LINES[format] + 1);
  if (entries.length > MAX_LINES[format]) refuseInput('period_too_long', { max: MAX_LINES[format] * 100 });

  let balance = opening;
  return {
    opening,
    lines: entries.map((entry) => ({ ...entry, balance: (balance += entry.amount) })),
    closing: balance,
  };
}

export async function supplierStatement(
  ctx: Context,
  { business, language }: Member,
  period: Period,
): Promise<Download> {
  const { from, to, format } = period;
  if (to < from) refuseField('to', 'too_early', { earliest: from });
  const { opening, lines, closing } = await readAccount(ctx, business.id, period);
  const words = sayWithin(language, 'payouts.statement');
  const { rupees, fullDay, commodity } = formatsIn(language);

  const headings = [
    words('date'),
    words('order'),
    words('commodity'),
    words('particulars'),
    words('amount'),
    words('balance'),
  ];
  const rows = [
    { day: from, texts: ['', '', words('opening')], amount: null, balance: opening },
    ...lines.map(({ order_number, commodity_id, cause, ...line }) => ({
      ...line,
      texts: [
        order_number ? reference('order', order_number) : '',
        commodity_id ? commodity(commodity_id) : '',
        // Credit posts the only other entries to this account: a payout set against arrears.
        words(`causes.${CAUSES.find((known) => known === cause) ?? 'arrears'}`),
      ],
    })),
    { day: to, texts: ['', '', words('closing')], amount: null, balance: closing },
  ];

  const name = `statement-${from}-to-${to}.${format}`;
  if (format === 'csv') {
    return {
      name,
      bytes: toCsv([
        headings,
        ...rows.map(({ day, texts, amount, balance }) => [
          day,
          ...texts,
          amount && amount / 100,
          balance / 100,
        ]),
      ]),
    };
  }
  const bytes = await renderPdf({
    title: words('title'),
    subtitle: words('period', { name: business.legal_name, from, to }),
    footer: words('note'),
    blocks: [
      {
        kind: 'table',
        columns: headings.map((title, place) => ({ title, share: place === 3 ? 5 : 3, figures: place > 3 })),
        rows: rows.map(({ day, texts, amount, balance }) => [
          fullDay(day),
          ...texts,
          amount ? rupees(amount) : '',
          rupees(balance),
        ]),
      },
    ],
  });
  return { name, bytes };
}
