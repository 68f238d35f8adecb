import { addDays } from '@agri/core/rules/dates';
import { toDecimal } from '@agri/core/rules/decimal';
import { type Move, near, onRow, reason, staffDecision, type World } from './world';

// A narrow range, so that one is sometimes given twice.
const utr = ({ chance }: World) => `ZZZZN${String(chance.between(1, 400)).padStart(11, '0')}`;

const awaitingBank = "status = 'created' and provider = 'bank_transfer'";
const awaitingPayer = ['transfers', `${awaitingBank} and direction = 'in' and utr is null`] as const;
const owedLoan = ['loans', "status in ('open', 'written_off')"] as const;
const writeOffAsked = ['loans', "write_off_asked_by is not null and status = 'open'"] as const;

const bankMoves: Move[] = [
  onRow(5, 'POST /transfers/:id/utr', awaitingPayer, (transfer, world) => ({
    by: world.as(transfer.business_id),
    body: { utr: utr(world) },
  })),
  onRow(1, 'POST /transfers/:id/abandon', awaitingPayer, (transfer, { as }) => ({
    by: as(transfer.business_id),
  })),
  onRow(
    3,
    'POST /ops/bank-files',
    ['transfers', `${awaitingBank} and direction = 'out' and sent_at is null`],
    (_, { stage }) => ({
      by: stage.staff,
    }),
  ),
  onRow(14, 'POST /ops/transfers/:id/confirm', ['transfers', awaitingBank], (transfer, world) => ({
    by: world.stage.staff,
    body: {
      utr: transfer.utr ?? utr(world),
      value_date: addDays(world.stage.today(), world.chance.oneOf([0, 0, 0, -1, -3])),
      amount: world.chance.percent(10) ? near(world, transfer.amount, 50, 150) : undefined,
    },
  })),
  onRow(2, 'POST /ops/transfers/:id/reject', ['transfers', awaitingBank], staffDecision),
];

const supplierMoves: Move[] = [
  onRow(
    5,
    'POST /early-payment-requests',
    ['receivables', "status = 'open'"],
    (receivable, { as, chance }) => ({
      by: as(receivable.supplier_id),
      body: {
        receivable_id: receivable.id,
        days_early: chance.percent(30) ? chance.between(1, 16) : undefined,
      },
    }),
  ),
  onRow(
    2,
    'POST /supplier-debt/repayments',
    [
      `(select *, (select coalesce(sum(amount), 0) from ledger_lines
        where business_id = businesses.id and account = 'supplier_debt') as debt from businesses) debtors`,
      'debt > 0',
    ],
    ({ id, debt }, world) => ({
      by: world.as(id),
      body: { amount: world.chance.percent(50) ? toDecimal(debt) : near(world, debt, 10, 120) },
    }),
  ),
];

const creditMoves: Move[] = [
  onRow(4, 'POST /loans/:id/repayments', owedLoan, (loan, world) => {
    const owed = loan.principal_outstanding + loan.interest_outstanding + loan.charges_outstanding;
    return {
      by: world.as(loan.business_id),
      body: {
        amount: world.chance.percent(30) ? toDecimal(owed) : near(world, owed, 5, 110),
        lower_instalment: world.chance.percent(20),
      },
    };
  }),
  onRow(
    1,
    'POST /ops/loans/:id/reversals',
    ['loan_events', 'transfer_id is not null and reversed_at is null'],
    (event, { stage }) => ({
      by: stage.staff,
      id: event.loan_id,
      body: { reason, transaction_id: event.id },
    }),
  ),
  onRow(2, 'POST /ops/loans/:id/waivers', ['loans', 'charges_outstanding > 0'], (loan, world) => ({
    by: world.stage.staff,
    body: { reason, amount: near(world, loan.charges_outstanding, 20, 110) },
  })),
  onRow(
    2,
    'POST /ops/loans/:id/write-off',
    ['loans', "status = 'open' and asset_class = 'npa'"],
    staffDecision,
  ),
  onRow(3, 'POST /ops/loans/:id/write-off/approve', writeOffAsked, (_loan, { stage }) => ({
    by: stage.secondStaff,
    body: { reason },
  })),
  onRow(1, 'POST /ops/credit-lines/:id/freeze', ['credit_lines', 'used * 2 > "limit"'], staffDecision),
  onRow(3, 'POST /ops/credit-lines/:id/unfreeze', ['credit_lines', 'frozen_at is not null'], staffDecision),
  onRow(1, 'POST /ops/credit-lines/:id/cut', ['credit_lines', 'used > 0'], (line, world) => ({
    by: world.stage.staff,
    body: { reason, limit: near(world, line.limit, 70, 105) },
  })),
];

export const moneyMoves = [...bankMoves, ...supplierMoves, ...creditMoves];
