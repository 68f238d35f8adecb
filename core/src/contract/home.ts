import { z } from 'zod';
import { ROLES } from '../rules/businesses';
import { type Queue, QUEUES } from '../rules/desks';
import { OPEN_ACTIONS, type OpenAction } from '../rules/open-actions';
import type { Endpoints } from './endpoint';
import * as tell from './tell';

export const homeEndpoints = {
  'GET /home': {
    summary: 'What is waiting for this business',
    access: 'business',
    response: z.object({
      open_actions: z.array(
        z.object({
          kind: z.enum(Object.keys(OPEN_ACTIONS) as OpenAction[]),
          role: z.enum([...ROLES, 'any']),
          count: z.int(),
        }),
      ),
      unread_notifications: z.int(),
      now: tell.moment,
    }),
  },
  'GET /ops/queues': {
    summary: 'How much waits in each queue that this member of staff works',
    access: 'staff',
    response: z.partialRecord(z.enum(Object.keys(QUEUES) as Queue[]), z.int()),
  },
} satisfies Endpoints;
