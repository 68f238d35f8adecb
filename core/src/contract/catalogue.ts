import { z } from 'zod';
import type { Endpoints } from './endpoint';
import * as tell from './tell';

const commodity = z.object({
  id: z.string(),
  category: z.string(),
  name_en: z.string(),
  name_hi: z.string(),
  aliases: z.array(z.string()),
  hsn_code: z.string(),
  unit: z.literal('quintal').default('quintal'),
  gst_pct: tell.decimal,
  quality_limits: z.array(
    z.object({ test: z.string(), min: tell.decimal.nullable(), max: tell.decimal.nullable() }),
  ),
  msp: tell.decimal.nullable(),
  msp_season: z.string().nullable(),
});

export const catalogueEndpoints = {
  'GET /commodities': { summary: 'Every commodity', access: 'public', response: tell.page(commodity) },
} satisfies Endpoints;
