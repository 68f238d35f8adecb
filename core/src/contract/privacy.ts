import { z } from 'zod';
import { ARCHIVE_KINDS, confirmingWordRule, DELETION_BLOCKS } from '../rules/privacy';
import * as ask from './ask';
import type { Endpoints } from './endpoint';
import * as tell from './tell';

const deletionRequest = z.object({ id: tell.id, due_at: tell.moment, created_at: tell.moment });

const deletion = z.object({
  request: deletionRequest.nullable(),
  blocks: z.array(
    z.object({
      kind: z.enum(DELETION_BLOCKS),
      /** The order, receivable, transfer or loan; for debt, the business. */
      id: tell.id,
      reference: z.string().nullable(),
      amount: tell.decimal.nullable(),
    }),
  ),
});

export const privacyEndpoints = {
  'GET /deletion-requests': {
    summary: 'The request that is waiting, if any, and what stands in the way of deletion',
    access: 'user',
    response: deletion,
  },
  'POST /deletion-requests': {
    summary: 'Ask for one’s data to be deleted. It can be undone for 7 days',
    access: 'user',
    body: z.object({ confirm: ask.field(confirmingWordRule).describe('The word DELETE') }),
    response: deletionRequest,
  },
  'DELETE /deletion-requests': {
    summary: 'Undo the request. What it withdrew stays withdrawn',
    access: 'user',
    response: deletion,
  },
  'GET /ops/archive': {
    summary: 'The tax papers and loan agreements of businesses that were deleted',
    access: 'finance',
    query: ask.page.extend({ search: ask.text(100).optional().describe('A paper’s whole number') }),
    response: tell.page(
      z.object({
        id: tell.id,
        kind: z.enum(ARCHIVE_KINDS),
        reference: z.string(),
        party_name: z.string(),
        issued_on: tell.day,
        kept_until: tell.day,
      }),
    ),
  },
  'POST /ops/archive/:id/open': {
    summary: 'An archived paper as a PDF. Each opening is logged',
    access: 'finance',
    response: 'file',
  },
} satisfies Endpoints;
