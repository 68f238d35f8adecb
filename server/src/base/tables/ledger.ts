import { sql } from 'drizzle-orm';
import { bigint, check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { day, moment, paise } from './columns';

export const LEDGER_ACCOUNTS = [
  // Assets
  'bank',
  'gst_input',
  'supplier_debt',
  'loan_principal',
  'interest_receivable',
  'charges_receivable',
  // Liabilities
  'buyer_advances',
  'supplier_payable',
  'loans_to_pay_out',
  'repayments_to_apply',
  'owed_back',
  'gst_output',
  // Income
  'sales',
  'early_payment_fees',
  'interest_income',
  'charge_income',
  'loan_fees',
  // Expenses
  'purchases',
  'write_offs',
] as const;
export type LedgerAccount = (typeof LEDGER_ACCOUNTS)[number];

export const ledgerLines = pgTable(
  'ledger_lines',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    entry_id: uuid().notNull(),
    cause: text().notNull(),
    subject_id: uuid().notNull(),
    business_id: uuid().notNull(),
    account: text({ enum: LEDGER_ACCOUNTS }).notNull(),
    /** A debit is positive and a credit negative, so every entry sums to zero. */
    amount: paise().notNull(),
    value_date: day().notNull(),
    created_at: moment().notNull(),
  },
  (table) => [
    index().on(table.subject_id),
    index().on(table.business_id, table.account, table.value_date),
    check('ledger_line_moves_money', sql`${table.amount} <> 0`),
  ],
);
