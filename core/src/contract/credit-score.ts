import { z } from 'zod';
import { BANDS } from '../rules/score/bands';
import { FACTORS } from '../rules/score/factors';
import type { Received } from './endpoint';
import * as tell from './tell';

export const band = z.enum(BANDS);

/** What stands, and what to do about it, in the reader's language. */
export const advice = z.object({ code: z.string(), title: z.string(), next_step: z.string().nullable() });
export type Advice = Received<typeof advice>;

export const creditScore = z.object({
  score: z
    .int()
    .nullable()
    .describe('Null until there is enough to go on; `missing` then says what is needed'),
  band: band.nullable(),
  uncapped: z.int().nullable().describe('Above `score` while arrears cap it'),
  factors: z.array(z.object({ factor: z.enum(FACTORS), points: z.int(), most: z.int() })),
  reasons: z.array(advice.extend({ points_missed: z.int() })),
  missing: z.array(advice),
  scored_on: tell.day,
  rule_version: z.int(),
});
export type CreditScore = Received<typeof creditScore>;

export const scoreWithHistory = creditScore.extend({
  history: z
    .array(z.object({ month: z.string(), score: z.int().nullable() }))
    .describe('At each month’s end, oldest first'),
});
