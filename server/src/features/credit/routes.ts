import { historyStart, monthlyHistory } from '@agri/core/rules/loans/history';
import { route } from '../../base/http/route';
import { wholeList } from '../../base/paging';
import { renderPdf } from '../../base/pdf';
import { calculateLoan } from './calculate-loan';
import { listLoans } from './list-loans';
import { loansSince, obligationsOf } from './obligations';
import { closingLetter } from './papers/closing-letter';
import { keyFactsPaper } from './papers/key-facts-paper';
import { creditStatement, loanStatement } from './papers/statement';
import { readLoan } from './present-loan';
import { previewRepayment } from './preview-repayment';
import { findLoan, ownedBy, referenceOf } from './queries';
import { readLine } from './read-line';
import { readRepayment, repayLoan } from './repay-loan';
import { workingCapitalOption } from './working-capital-option';

export const borrowerRoutes = [
  route('GET /credit-line', (ctx, { actor }) => readLine(ctx, actor)),
  route('GET /credit-history', async (ctx, { actor: { business } }) => {
    const from = historyStart(ctx.today);
    const obligations = await obligationsOf(ctx, business.id, from, await loansSince(ctx, business.id, from));
    return wholeList(monthlyHistory(obligations, ctx.today));
  }),
  route('GET /credit-statement', (ctx, { actor, query }) => creditStatement(ctx, actor, query)),
  route('GET /orders/:id/working-capital', (ctx, { actor, params }) =>
    workingCapitalOption(ctx, actor, params.id),
  ),
  route('GET /loans', (ctx, { actor, query }) => listLoans(ctx, actor, query)),
  route('POST /loans/calculate', (_ctx, { body }) => calculateLoan(body)),
  route('GET /loans/:id', (ctx, { actor, params }) => readLoan(ctx, actor, params.id)),
  route('GET /loans/:id/repayment-preview', (ctx, { actor, params, query }) =>
    previewRepayment(ctx, actor, params.id, query),
  ),
  route('POST /loans/:id/repayments', async (ctx, { actor, params, body }) => {
    const id = await repayLoan(ctx, actor, params.id, body);
    return (later) => readRepayment(later, id);
  }),
  route('GET /loans/:id/statement', (ctx, { actor, params, query }) =>
    loanStatement(ctx, actor, params.id, query.format),
  ),
  route('GET /loans/:id/key-facts', async (ctx, { actor, params }) => {
    const loan = await findLoan(ctx, ownedBy(actor, params.id));
    return {
      name: `${referenceOf(loan)}-key-facts.pdf`,
      bytes: await renderPdf(keyFactsPaper(loan, actor.business)),
    };
  }),
  route('GET /loans/:id/closing-letter', async (ctx, { actor, params }) => {
    const loan = await findLoan(ctx, ownedBy(actor, params.id));
    return {
      name: `${referenceOf(loan)}-closing-letter.pdf`,
      bytes: await renderPdf(closingLetter(loan, actor)),
    };
  }),
];
