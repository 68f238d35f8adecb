import { route } from '../../base/http/route';
import { bankFileCsv, listBankFiles, makeBankFile } from './bank-files';
import { confirmTransfer, rejectTransfer } from './decide-transfer';
import { listAtDesk, showAtDesk } from './desk';
import { abandonTransfer, reportUtr, showTransfer } from './report-transfer';

export const transferRoutes = [
  route('GET /transfers/:id', (ctx, { actor, params }) => showTransfer(ctx, actor, params.id)),
  route('POST /transfers/:id/utr', async (ctx, { actor, params, body }) => {
    await reportUtr(ctx, actor, params.id, body.utr);
    return showTransfer(ctx, actor, params.id);
  }),
  route('POST /transfers/:id/abandon', async (ctx, { actor, params }) => {
    await abandonTransfer(ctx, actor, params.id);
    return showTransfer(ctx, actor, params.id);
  }),

  route('GET /ops/transfers', (ctx, { language, query }) => listAtDesk(ctx, language, query)),
  route('GET /ops/transfers/:id', (ctx, { language, params }) => showAtDesk(ctx, language, params.id)),
  route('POST /ops/transfers/:id/confirm', async (ctx, { actor, params, body }) => {
    await confirmTransfer(ctx, actor, params.id, body);
    return showAtDesk(ctx, actor.language, params.id);
  }),
  route('POST /ops/transfers/:id/reject', async (ctx, { actor, params, body }) => {
    await rejectTransfer(ctx, actor, params.id, body.reason);
    return showAtDesk(ctx, actor.language, params.id);
  }),

  route('GET /ops/bank-files', (ctx, { query }) => listBankFiles(ctx, query)),
  route('POST /ops/bank-files', (ctx, { actor }) => makeBankFile(ctx, actor)),
  route('GET /ops/bank-files/:id/csv', (ctx, { params }) => bankFileCsv(ctx, params.id)),
];
