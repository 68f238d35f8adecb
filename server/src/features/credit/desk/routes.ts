import { eq } from 'drizzle-orm';
import { logEvent } from '../../../base/audit-log';
import { route } from '../../../base/http/route';
import { loans } from '../../../base/tables/credit';
import { findLoan } from '../queries';
import { listAccounts } from './list-accounts';
import { exportLoanBook, exposureAndAgeing } from './loan-book';
import { cutLimit, listLines, setFrozen } from './manage-line';
import { readAccount } from './read-account';
import { reverseRepayment } from './reverse-repayment';
import { waiveCharges } from './waive-charges';
import { approveWriteOff, proposeWriteOff, refuseWriteOff } from './write-off';

const WRITE_OFF_STEPS = [
  ['POST /ops/loans/:id/write-off', proposeWriteOff],
  ['POST /ops/loans/:id/write-off/approve', approveWriteOff],
  ['POST /ops/loans/:id/write-off/refuse', refuseWriteOff],
] as const;

export const deskRoutes = [
  route('GET /ops/loan-book', (ctx) => exposureAndAgeing(ctx)),
  route('GET /ops/loan-book/export', (ctx, { language }) => exportLoanBook(ctx, language)),
  route('GET /ops/loans', (ctx, { query }) => listAccounts(ctx, query)),
  route('GET /ops/loans/:id', (ctx, { actor, params }) => readAccount(ctx, actor, params.id)),
  route('POST /ops/loans/:id/notes', async (ctx, { actor, params, body }) => {
    const { id } = await findLoan(ctx, eq(loans.id, params.id));
    await logEvent(ctx, actor, { event: 'loan_noted', subject_id: id, reason: body.text });
    return readAccount(ctx, actor, id);
  }),
  route('POST /ops/loans/:id/reversals', async (ctx, { actor, params, body }) => {
    await reverseRepayment(ctx, actor, params.id, body);
    return readAccount(ctx, actor, params.id);
  }),
  route('POST /ops/loans/:id/waivers', async (ctx, { actor, params, body }) => {
    await waiveCharges(ctx, actor, params.id, body);
    return readAccount(ctx, actor, params.id);
  }),
  ...WRITE_OFF_STEPS.map(([call, step]) =>
    route(call, async (ctx, { actor, params, body }) => {
      await step(ctx, actor, params.id, body.reason);
      return readAccount(ctx, actor, params.id);
    }),
  ),
  route('GET /ops/credit-lines', (ctx, { query }) => listLines(ctx, query)),
  route('POST /ops/credit-lines/:id/freeze', (ctx, { actor, params, body }) =>
    setFrozen(ctx, actor, params.id, true, body.reason),
  ),
  route('POST /ops/credit-lines/:id/unfreeze', (ctx, { actor, params, body }) =>
    setFrozen(ctx, actor, params.id, false, body.reason),
  ),
  route('POST /ops/credit-lines/:id/cut', (ctx, { actor, params, body }) =>
    cutLimit(ctx, actor, params.id, body),
  ),
];
