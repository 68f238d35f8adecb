import type { ENTRY_KINDS } from '@agri/core/rules/loans/states';
import type { Replayed } from './queries';

const NO_SPLIT = { principal: 0, interest: 0, charges: 0, surplus: 0 };

/** A loan's history, oldest first. A repayment that bounced stays in it, marked, and counts for nothing. */
export function transactionsOf({ loan, events, position }: Replayed) {
  if (loan.status === 'paying_out' || loan.status === 'cancelled') return [];
  const { id, principal, disbursed_on } = loan;
  const lent = {
    ...NO_SPLIT,
    id,
    kind: 'lent' as (typeof ENTRY_KINDS)[number],
    value_on: disbursed_on,
    amount: principal,
    principal_after: principal,
    reversed: false,
  };

  const later = events.flatMap(({ id, kind, source, value_on, amount, reversed_at }) => {
    if (!value_on) return [];
    const applied = position.applied.find(({ event }) => event.id === id);
    return {
      ...(applied?.split ?? NO_SPLIT),
      id,
      kind: kind === 'payment' ? (source ?? 'repayment') : kind,
      value_on,
      // A payment dated earlier can leave less to waive than was granted.
      amount: kind === 'waiver' ? (applied?.split.charges ?? 0) : amount,
      principal_after: applied?.principalAfter ?? null,
      reversed: reversed_at !== null,
    };
  });
  return [lent, ...later.sort((one, other) => one.value_on.localeCompare(other.value_on))];
}
