import { preparedRoute, route } from '../../base/http/route';
import { keyFactsOf } from '../credit/key-facts';
import { readLoan } from '../credit/present-loan';
import { applyForCredit } from './applications/apply-for-credit';
import {
  approveApplication,
  confirmApplication,
  declineApplication,
} from './applications/decide-application';
import { listApplicationQueue, listOwnApplications, readApplication } from './applications/queries';
import { acceptLoan } from './loans/accept-loan';
import { askForReview } from './loans/ask-for-review';
import { decideReview } from './loans/decide-review';
import { listReviewQueue, readOffer, readReview } from './loans/queries';
import { proposeWithinOffer } from './loans/within-offer';
import { readScore } from './score/read-score';
import { writeScoreReport } from './score/write-score-report';
import { presentStatement } from './statements/present-statement';
import { readStatement } from './statements/read-statement';
import { readUploadedStatement } from './statements/read-uploaded-statement';

export const routes = [
  preparedRoute(
    'POST /bank-statements',
    (_ctx, { body }) => readStatement(body.bytes),
    (_ctx, { language }, reading) => presentStatement(language, reading),
  ),
  route('GET /bank-statements/:file_path', async (ctx, { actor, params }) =>
    presentStatement(actor.language, await readUploadedStatement(ctx, actor, 'file_path', params.file_path)),
  ),

  preparedRoute(
    'POST /credit-applications',
    (ctx, { actor, body }) => readUploadedStatement(ctx, actor, 'statement_path', body.statement_path),
    (ctx, { actor, body }, statement) => applyForCredit(ctx, actor, body, statement),
  ),
  route('GET /credit-applications', (ctx, { actor, query }) => listOwnApplications(ctx, actor, query)),
  route('GET /ops/credit-applications', (ctx, { query }) => listApplicationQueue(ctx, query)),
  route('GET /ops/credit-applications/:id', (ctx, { actor, params }) =>
    readApplication(ctx, actor, params.id),
  ),
  route('POST /ops/credit-applications/:id/approve', (ctx, { actor, params, body }) =>
    approveApplication(ctx, actor, params.id, body),
  ),
  route('POST /ops/credit-applications/:id/confirm', (ctx, { actor, params }) =>
    confirmApplication(ctx, actor, params.id),
  ),
  route('POST /ops/credit-applications/:id/decline', (ctx, { actor, params, body }) =>
    declineApplication(ctx, actor, params.id, body.reason),
  ),

  route('GET /credit-score', (ctx, { actor }) => readScore(ctx, actor)),
  route('GET /credit-score/report', (ctx, { actor }) => writeScoreReport(ctx, actor)),

  route('GET /instant-loans/offer', (ctx, { actor }) => readOffer(ctx, actor)),
  route('GET /instant-loans/key-facts', async (ctx, { actor, query }) =>
    keyFactsOf((await proposeWithinOffer(ctx, actor.business, actor.language, query)).proposal),
  ),
  route('POST /instant-loans', async (ctx, { actor, body }) => {
    const { id } = await acceptLoan(ctx, actor, body);
    return (later) => readLoan(later, actor, id);
  }),
  route('POST /loan-reviews', (ctx, { actor, body }) => askForReview(ctx, actor, body)),
  route('GET /ops/loan-reviews', (ctx, { query }) => listReviewQueue(ctx, query)),
  route('GET /ops/loan-reviews/:id', (ctx, { actor, params }) => readReview(ctx, actor, params.id)),
  route('POST /ops/loan-reviews/:id/approve', (ctx, { actor, params, body }) =>
    decideReview(ctx, actor, params.id, body),
  ),
  route('POST /ops/loan-reviews/:id/decline', (ctx, { actor, params, body }) =>
    decideReview(ctx, actor, params.id, body),
  ),
];
