import type { Language } from '@agri/core/locales/languages';
import { desc, eq } from 'drizzle-orm';
import type { Context } from '../../../base/context';
import { route } from '../../../base/http/route';
import { wholeList } from '../../../base/paging';
import { bankChanges, type Business } from '../../../base/tables/accounts';
import { linkTo } from '../../uploads/links';
import { countryNamer, listCountries } from './countries';
import { editBusiness } from './edit-business';
import { setUpBusiness } from './set-up-business';

async function describeProfile(ctx: Context, language: Language, business: Business) {
  const [bank_change = null] = await ctx.db
    .select()
    .from(bankChanges)
    .where(eq(bankChanges.business_id, business.id))
    .orderBy(desc(bankChanges.number))
    .limit(1);
  return {
    ...business,
    country_name: countryNamer(language)(business.country),
    documents: business.paper_paths.map((path) => linkTo(ctx, path)),
    bank_change,
  };
}

export const businessRoutes = [
  route('GET /countries', (_ctx, { language }) => wholeList(listCountries(language))),

  route('POST /businesses', async (ctx, { actor, body, language }) =>
    describeProfile(ctx, language, await setUpBusiness(ctx, actor, body)),
  ),

  route('GET /business', (ctx, { actor, language }) => describeProfile(ctx, language, actor.business)),

  route('PUT /business', async (ctx, { actor, body, language }) =>
    describeProfile(ctx, language, await editBusiness(ctx, actor, body)),
  ),
];
