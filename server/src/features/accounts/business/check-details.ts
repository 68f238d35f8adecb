import type { Read } from '@agri/core/contract/index';
import { INDIA } from '@agri/core/rules/businesses';
import { inArray } from 'drizzle-orm';
import type { Actor } from '../../../base/actor';
import type { Context } from '../../../base/context';
import { violatedConstraint } from '../../../base/database/database';
import { refuseField } from '../../../base/refusal';
import { commodities } from '../../../base/tables/catalogue';
import { requireUploads } from '../../uploads/require-uploads';

export type Submission = Read<'POST /businesses', 'body'>;

/** What the contract cannot tell from the request alone. */
export async function checkSubmission(ctx: Context, actor: Actor, { details, documents = [] }: Submission) {
  if (details.country !== INDIA && actor.user.phone.startsWith('+91'))
    refuseField('country', 'overseas_phone_needed');
  const known = await ctx.db.$count(commodities, inArray(commodities.id, details.commodity_ids));
  if (known < details.commodity_ids.length) refuseField('commodity_ids', 'not_a_choice');
  await requireUploads(ctx, actor, 'documents', documents);
}

export function refuseTakenGstin(error: unknown): never {
  if (violatedConstraint(error) === 'businesses_gstin_unique') refuseField('gstin', 'gstin_taken');
  throw error;
}
