import type { Language } from '@agri/core/locales/languages';
import { and, eq, ne, or, sql } from 'drizzle-orm';
import type { Context } from '../../../base/context';
import { found } from '../../../base/refusal';
import { type Business, businesses, users } from '../../../base/tables/accounts';
import { linkTo } from '../../uploads/links';
import { countryNamer } from '../business/countries';

const MOST_RELATED = 20;

/** The other businesses that have this PAN or this bank account. */
export function findRelated(
  ctx: Context,
  { id, pan, bank_account_digest }: Pick<Business, 'id' | 'pan' | 'bank_account_digest'>,
) {
  const samePan = sql`${businesses.pan} = ${pan}`;
  const sameAccount = sql`${businesses.bank_account_digest} = ${bank_account_digest}`;
  return ctx.db
    .select({
      id: businesses.id,
      legal_name: businesses.legal_name,
      status: businesses.status,
      shares_pan: sql<boolean>`(${samePan}) is true`,
      shares_account: sql<boolean>`(${sameAccount}) is true`,
    })
    .from(businesses)
    .where(and(ne(businesses.id, id), or(samePan, sameAccount)))
    .limit(MOST_RELATED);
}

/** A business as staff see it. */
export async function readBusinessFile(ctx: Context, language: Language, id: string) {
  const { business, phone } = found(
    await ctx.db
      .select({ business: businesses, phone: users.phone })
      .from(businesses)
      .leftJoin(users, eq(users.business_id, businesses.id))
      .where(eq(businesses.id, id)),
  );
  return {
    ...business,
    phone,
    country_name: countryNamer(language)(business.country),
    documents: business.paper_paths.map((path) => linkTo(ctx, path)),
    related: await findRelated(ctx, business),
  };
}
