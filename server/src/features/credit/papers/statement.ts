import type { Read } from '@agri/core/contract/index';
import type { Language } from '@agri/core/locales/languages';
import { addMonths, type Day } from '@agri/core/rules/dates';
import { sum } from '@agri/core/rules/decimal';
import type { Position } from '@agri/core/rules/loans/replay';
import { RUPEE } from '@agri/core/rules/money';
import type { Member } from '../../../base/actor';
import type { Context } from '../../../base/context';
import { toCsv } from '../../../base/csv';
import type { Download } from '../../../base/http/route';
import { type Block, renderPdf } from '../../../base/pdf';
import { refuseField, refuseInput } from '../../../base/refusal';
import { formatsIn, say } from '../../../base/words';
import { loansSince } from '../obligations';
import { findLoan, ownedBy, referenceOf, type Replayed, replayLoan } from '../queries';
import { transactionsOf } from '../transactions';
import { columnsOf, partiesOf } from './parts';

const MAX_PDF_ROWS = 1000;

interface Wanted {
  name: string;
  format: 'pdf' | 'csv';
  from: Day;
  to: Day;
}

function linesOf(language: Language, borrowed: Replayed[], { from, to }: Wanted) {
  return borrowed
    .flatMap((replayed) =>
      transactionsOf(replayed).map((entry) => ({ ...entry, reference: referenceOf(replayed.loan) })),
    )
    .filter(({ value_on }) => from <= value_on && value_on <= to)
    .sort((one, other) => one.value_on.localeCompare(other.value_on))
    .map((entry) => ({
      on: entry.value_on,
      words: [
        entry.reference,
        say(language, `credit.statement.entries.${entry.reversed ? 'reversed' : entry.kind}`),
      ],
      figures: [entry.amount, entry.principal, entry.interest, entry.charges, entry.principal_after],
    }));
}

function owedToday(language: Language, borrowed: Replayed[]): Block {
  const lent = borrowed.filter((replayed) => transactionsOf(replayed).length);
  const total = (figure: (position: Position) => number) =>
    formatsIn(language).rupees(sum(lent.map(({ position }) => figure(position))));
  return {
    kind: 'rows',
    rows: [
      [say(language, 'credit.columns.principal'), total(({ owed }) => owed.principal)],
      [say(language, 'credit.columns.interest'), total(({ owed }) => owed.interest)],
      [say(language, 'credit.columns.charges'), total(({ owed, recoverable }) => owed.charges + recoverable)],
    ],
    total: [say(language, 'credit.statement.payoff'), total(({ payoff }) => payoff)],
  };
}

async function statementOf(
  ctx: Context,
  { business, language }: Member,
  borrowed: Replayed[],
  wanted: Wanted,
): Promise<Download> {
  const name = `${wanted.name}.${wanted.format}`;
  const columns = columnsOf(
    language,
    ['date', 'loan', 'details'],
    ['amount', 'principal', 'interest', 'charges', 'balance'],
  );
  const lines = linesOf(language, borrowed, wanted);
  if (wanted.format === 'csv') {
    const rows = lines.map(({ on, words, figures }) => [
      on,
      ...words,
      ...figures.map((paise) => paise && paise / RUPEE),
    ]);
    return { name, bytes: toCsv([columns.map(({ title }) => title), ...rows]) };
  }

  if (lines.length > MAX_PDF_ROWS) refuseInput('statement_too_long', { max: MAX_PDF_ROWS });
  const { rupees, fullDay } = formatsIn(language);
  const rows = lines.map(({ on, words, figures }) => [
    fullDay(on),
    ...words,
    ...figures.map((paise) => (paise === null ? '' : rupees(paise))),
  ]);
  const blocks: Block[] = [
    partiesOf(language, business),
    { kind: 'heading', text: say(language, 'credit.statement.owed', { on: ctx.today }) },
    owedToday(language, borrowed),
    { kind: 'heading', text: say(language, 'credit.statement.transactions') },
    rows.length
      ? { kind: 'table', columns, rows }
      : { kind: 'paragraph', text: say(language, 'credit.statement.none') },
  ];
  const subtitle = say(language, 'credit.statement.period', { from: wanted.from, to: wanted.to });
  return {
    name,
    bytes: await renderPdf({ title: say(language, 'credit.statement.title'), subtitle, blocks }),
  };
}

export async function loanStatement(
  ctx: Context,
  actor: Member,
  id: string,
  format: Wanted['format'],
): Promise<Download> {
  const loan = await findLoan(ctx, ownedBy(actor, id));
  const wanted = { name: `${referenceOf(loan)}-statement`, format, from: loan.disbursed_on, to: ctx.today };
  return statementOf(ctx, actor, [await replayLoan(ctx, loan)], wanted);
}

export async function creditStatement(
  ctx: Context,
  actor: Member,
  query: Read<'GET /credit-statement', 'query'>,
): Promise<Download> {
  const { format, to = ctx.today, from = addMonths(to, -12) } = query;
  if (from > to) refuseField('from', 'too_late', { latest: to });
  return statementOf(ctx, actor, await loansSince(ctx, actor.business.id, from), {
    name: `credit-statement-${to}`,
    format,
    from,
    to,
  });
}
