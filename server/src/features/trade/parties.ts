import { INDIA, type Role } from '@agri/core/rules/businesses';
import type { Place } from '@agri/core/rules/places';
import { type SQL, sql } from 'drizzle-orm';
import { alias, type PgColumn } from 'drizzle-orm/pg-core';
import type { Actor } from '../../base/actor';
import type { Context } from '../../base/context';
import { refuse, refuseField } from '../../base/refusal';
import { type Business, businesses } from '../../base/tables/accounts';
import { ownAddress } from '../lots/listing-terms';
import { readSettings } from '../settings/store';

export type Side = Role | 'staff';

export const buyers = alias(businesses, 'buyer');
export const suppliers = alias(businesses, 'supplier');

export const partyColumns = {
  buyer: { legal_name: buyers.legal_name, type: buyers.type, district: buyers.district },
  supplier: { legal_name: suppliers.legal_name, type: suppliers.type, district: suppliers.district },
};

const party = sql`${sql.placeholder('party')}::uuid`;

/** One record, if the reader is staff or a party to it. `askedFor` gives its placeholders' values. */
export function oneVisible(table: Record<'id' | 'buyer_id' | 'supplier_id', PgColumn>): SQL {
  return sql`${table.id} = ${sql.placeholder('id')} and (${party} is null or ${party} in (${table.buyer_id}, ${table.supplier_id}))`;
}

export function askedFor(actor: Actor, id: string) {
  return { id, party: actor.user.staff ? null : (actor.business?.id ?? refuse('not_found')) };
}

export function sideOf(actor: Actor, record: { buyer_id: string }): Side {
  if (actor.user.staff) return 'staff';
  return record.buyer_id === actor.business?.id ? 'buyer' : 'supplier';
}

export function requireSide(side: Side, needed: Role): void {
  if (side !== needed) refuse('other_side_only', { context: needed });
}

type Identity = Pick<Business, 'id' | 'pan' | 'bank_account_digest'>;

export function areRelated(one: Identity, other: Identity): boolean {
  return (['id', 'pan', 'bank_account_digest'] as const).some(
    (detail) => one[detail] !== null && one[detail] === other[detail],
  );
}

/** Neither self-dealing, nor trade with a party that is not verified or is leaving. */
export function requireFitToTrade(buyer: Business, supplier: Business): void {
  if (areRelated(buyer, supplier)) refuse('self_dealing');
  if (
    [buyer, supplier].some(
      ({ status, deletion_requested_at }) => status !== 'verified' || deletion_requested_at,
    )
  )
    refuse('party_not_trading');
}

/** The buyer's own address unless it names another. An overseas buyer takes delivery at one of the listed ports. */
export async function deliveryPlace(ctx: Context, buyer: Business, given: Place | undefined): Promise<Place> {
  if (buyer.country === INDIA) return given ?? ownAddress(buyer);
  const { ports } = await readSettings(ctx);
  if (!ports.length) refuse('no_ports');
  return (
    ports.find(({ line, pin }) => !given || (line === given.line && pin === given.pin)) ??
    refuseField('location', 'not_a_choice')
  );
}
