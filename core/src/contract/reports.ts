import { z } from 'zod';
import { REPORTS } from '../rules/documents';
import * as ask from './ask';
import type { Endpoints } from './endpoint';

export const reportEndpoints = {
  'GET /ops/reports/:name': {
    summary: 'A register or the trial balance for a period, as CSV',
    access: 'finance',
    params: z.object({ name: z.enum(REPORTS) }),
    query: z.object({ from: ask.day, to: ask.day }),
    response: 'file',
  },
} satisfies Endpoints;
