import { z } from 'zod';
import { ROLES } from '../rules/businesses';
import { NOTICE_TARGETS, SMS_TOPICS } from '../rules/notifications';
import * as ask from './ask';
import type { Endpoints } from './endpoint';
import * as tell from './tell';

const choices = z.object({ muted_topics: z.array(z.enum(SMS_TOPICS)).max(SMS_TOPICS.length) });

export const notificationEndpoints = {
  'GET /notifications': {
    summary: 'The inbox, newest first, in the reader’s language',
    access: 'business',
    query: ask.page,
    response: tell.page(
      z.object({
        id: tell.id,
        kind: z.string(),
        text: z.string(),
        opens: z.enum(NOTICE_TARGETS),
        subject_id: tell.id.nullable(),
        role: z.enum(ROLES).nullable(),
        read_at: tell.moment.nullable(),
        created_at: tell.moment,
      }),
    ),
  },
  'POST /notifications/read': {
    summary: 'Mark one notice as read, or without `id` all of them',
    access: 'business',
    body: z.object({ id: ask.id.optional() }),
    response: tell.done,
  },
  'GET /notifications/choices': {
    summary: 'What the user wants no SMS about',
    access: 'user',
    response: choices,
  },
  'PUT /notifications/choices': {
    summary: 'Choose what to get no SMS about. The inbox still has everything',
    access: 'user',
    body: choices,
    response: choices,
  },
} satisfies Endpoints;
