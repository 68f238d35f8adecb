import { route } from '../../base/http/route';
import { showTransfer } from '../transfers/report-transfer';
import { payoutAdvice } from './advice';
import { repayDebt } from './debt';
import { supplierOverview } from './overview';
import { readEarlyRequest, requestEarlyPayment } from './request-early-payment';
import { listReceivables, showReceivable } from './show-receivables';
import { supplierStatement } from './statement';

export const receivableRoutes = [
  route('GET /receivables', (ctx, { actor, query }) => listReceivables(ctx, actor, query)),
  route('GET /receivables/:id', (ctx, { actor, params }) => showReceivable(ctx, actor, params.id)),
  route('GET /receivables/:id/advice', (ctx, { actor, params }) => payoutAdvice(ctx, actor, params.id)),
  route('POST /early-payment-requests', async (ctx, { actor, body }) => {
    const id = await requestEarlyPayment(ctx, actor, body);
    return (later) => readEarlyRequest(later, id);
  }),
  route('POST /supplier-debt/repayments', async (ctx, { actor, body }) => {
    const transfer = await repayDebt(ctx, actor, body.amount);
    return (later) => showTransfer(later, actor, transfer.id);
  }),
  route('GET /supplier-overview', (ctx, { actor }) => supplierOverview(ctx, actor)),
  route('GET /supplier-statement', (ctx, { actor, query }) => supplierStatement(ctx, actor, query)),
];
