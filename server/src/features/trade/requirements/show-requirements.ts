import type { Read } from '@agri/core/contract/index';
import { supplierPriceFor } from '@agri/core/rules/pricing';
import { and, eq, exists, notExists, or, type SQL } from 'drizzle-orm';
import type { Member } from '../../../base/actor';
import type { Context } from '../../../base/context';
import { keyset } from '../../../base/paging';
import { found, offer } from '../../../base/refusal';
import type { Business } from '../../../base/tables/accounts';
import { commodities } from '../../../base/tables/catalogue';
import { quotes, requirements } from '../../../base/tables/trade';
import { buyers, partyColumns } from '../parties';
import { stillOpen } from '../quotes/quote-rows';
import { statusAsOfNow, stillWanted } from './filling';
import { matchingSupplier } from './matching';

const onRequirement = eq(quotes.requirement_id, requirements.id);

const quotesBy = (ctx: Context, { id }: Business) =>
  ctx.db
    .select({ id: quotes.id })
    .from(quotes)
    .where(and(onRequirement, eq(quotes.supplier_id, id)));

const inboxOf = (ctx: Context, supplier: Business) =>
  and(stillWanted(ctx), matchingSupplier(ctx, supplier), eq(buyers.status, 'verified'));

function requirementRows(ctx: Context, { id }: Business, where: SQL | undefined) {
  const ownQuotes = or(eq(quotes.buyer_id, id), eq(quotes.supplier_id, id));
  return ctx.db
    .select({
      requirement: requirements,
      buyer: partyColumns.buyer,
      margin: commodities.margin_pct,
      all_quotes: ctx.db.$count(quotes, and(onRequirement, ownQuotes)),
      open_quotes: ctx.db.$count(quotes, and(onRequirement, ownQuotes, stillOpen(ctx))),
    })
    .from(requirements)
    .innerJoin(buyers, eq(buyers.id, requirements.buyer_id))
    .innerJoin(commodities, eq(commodities.id, requirements.commodity_id))
    .where(where);
}

export function requirementsToQuote(ctx: Context, supplier: Business) {
  return ctx.db
    .select({ id: requirements.id })
    .from(requirements)
    .innerJoin(buyers, eq(buyers.id, requirements.buyer_id))
    .where(and(inboxOf(ctx, supplier), notExists(quotesBy(ctx, supplier))));
}

function present(
  ctx: Context,
  actor: Member,
  { requirement, margin, ...row }: Awaited<ReturnType<typeof requirementRows>>[number],
) {
  const own = requirement.buyer_id === actor.business.id;
  const status = statusAsOfNow(ctx, requirement);
  const open = status === 'open';
  const { target_price } = requirement;
  return {
    ...requirement,
    ...row,
    view: own ? ('buyer' as const) : ('supplier' as const),
    status,
    target_price: own || !target_price ? target_price : supplierPriceFor(target_price, margin),
    actions: offer(actor.language, {
      edit: own && open && null,
      close: own && open && null,
      quote: !own && open && null,
    }),
  };
}

export async function listRequirements(
  ctx: Context,
  actor: Member,
  query: Read<'GET /requirements', 'query'>,
) {
  const { business } = actor;
  const buying = query.side ? query.side === 'buyer' : business.roles.includes('buyer');
  const page = keyset(query, 'desc', requirements.number);
  const rows = await requirementRows(
    ctx,
    business,
    and(buying ? eq(requirements.buyer_id, business.id) : inboxOf(ctx, business), page.where),
  )
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.pageOf(
    rows.map((row) => present(ctx, actor, row)),
    (row) => [row.number],
  );
}

export async function showRequirement(ctx: Context, actor: Member, id: string) {
  const { business } = actor;
  const visible = or(
    eq(requirements.buyer_id, business.id),
    matchingSupplier(ctx, business),
    exists(quotesBy(ctx, business)),
  );
  return present(
    ctx,
    actor,
    found(await requirementRows(ctx, business, and(eq(requirements.id, id), visible))),
  );
}
