import { eq, ilike, or, type SQL } from 'drizzle-orm';
import { containing } from '../../../base/paging';
import { businesses } from '../../../base/tables/accounts';

const { id, legal_name, district, state, gstin } = businesses;

export const borrower = { id, legal_name, district, state };

export function borrowerMatching(search: string | undefined): SQL | undefined {
  return search ? or(ilike(legal_name, containing(search)), eq(gstin, search.toUpperCase())) : undefined;
}
