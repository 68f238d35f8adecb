import type { Feature } from '../../base/feature';
import { route } from '../../base/http/route';
import { tradeDocuments } from '../../base/tables/documents';
import { cancelDocument } from './cancel-document';
import { createEInvoices } from './create-e-invoices';
import { downloadJson, downloadPdf } from './download';
import { invariants } from './invariants';
import { listDocuments, showOrderDocuments } from './list-documents';
import { createChallan, createWaybill } from './lorry-papers';
import { giveSpelling, listPortalPapers, recordIrn, recordWaybillNumber, standingAt } from './portal/desk';
import { visibleTo } from './rows';

export const documents: Feature = {
  routes: [
    route('GET /documents', (ctx, { actor, query }) => listDocuments(ctx, visibleTo(actor), query)),
    route('GET /orders/:id/documents', (ctx, { actor, params }) => showOrderDocuments(ctx, actor, params.id)),
    route('POST /orders/:id/e-invoices', (ctx, { actor, params }) => createEInvoices(ctx, actor, params.id)),
    route('POST /shipments/:id/challan', (ctx, { actor, params }) => createChallan(ctx, actor, params.id)),
    route('POST /ops/shipments/:id/e-waybill', (ctx, { actor, params, body }) =>
      createWaybill(ctx, actor, params.id, body.distance_km),
    ),
    route('POST /documents/:id/cancel', (ctx, { actor, params, body }) =>
      cancelDocument(ctx, actor, params.id, body.reason),
    ),
    route('GET /documents/:id/pdf', (ctx, { actor, params }) => downloadPdf(ctx, actor, params.id)),
    route('GET /documents/:id/json', (ctx, { actor, params }) => downloadJson(ctx, actor, params.id)),
    route('GET /ops/documents', (ctx, { query }) => listPortalPapers(ctx, query)),
    route('POST /ops/documents/:id/spellings', (ctx, { actor, params, body }) =>
      giveSpelling(ctx, actor, params.id, body),
    ),
    route('POST /ops/documents/:id/irn', (ctx, { actor, params, body }) =>
      recordIrn(ctx, actor, params.id, body),
    ),
    route('POST /ops/documents/:id/waybill-number', (ctx, { actor, params, body }) =>
      recordWaybillNumber(ctx, actor, params.id, body),
    ),
  ],
  queues: {
    papers: (ctx) =>
      ctx.db.select({ id: tradeDocuments.id }).from(tradeDocuments).where(standingAt('unregistered')),
  },
  invariants,
};
