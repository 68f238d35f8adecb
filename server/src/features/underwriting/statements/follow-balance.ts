import { daysBetween } from '@agri/core/rules/dates';
import type { Paise } from '@agri/core/rules/money';
import type { Unread } from '@agri/core/rules/statements';
import type { Entry } from './read-entries';

/** A bank may post an entry a few days after its date. A longer step back means that the dates were misread. */
const LATE_POSTING_DAYS = 7;

export interface Trail {
  /** Oldest first. */
  entries: Entry[];
  /** Null when the file has no balances. */
  opening: Paise | null;
  /** The rows whose balance does not follow from the one before. */
  breaks: number[];
  checks: number;
  /** A row that was read on an assumption which the balances do not bear out. */
  unconfirmed: number | undefined;
}

function follow(entries: Entry[]): Trail {
  const trail: Trail = { entries, opening: null, breaks: [], checks: 0, unconfirmed: undefined };
  let known: Paise | null = null;
  let moved = 0;
  let assumed: Entry | undefined;
  let first: Entry | undefined;
  for (const entry of entries) {
    moved += entry.amount;
    if (entry.assumed) assumed ??= entry;
    if (entry.balance === null) continue;
    if (known === null) {
      trail.opening = entry.balance - moved;
      first = assumed;
    } else {
      trail.checks += 1;
      if (known + moved !== entry.balance) {
        trail.breaks.push(entry.row);
        trail.unconfirmed ??= (assumed ?? first)?.row;
      }
      first = undefined;
    }
    [known, moved, assumed] = [entry.balance, 0, undefined];
  }
  trail.unconfirmed ??= (assumed ?? first)?.row;
  return trail;
}

function steppingBack(entries: Entry[]): Entry | undefined {
  return entries.find(
    (entry, index) => daysBetween(entry.day, entries[index - 1]?.day ?? entry.day) > LATE_POSTING_DAYS,
  );
}

/**
 * Puts the entries in the order in which the balances add up best: as they stand, reversed, or with only the days
 * reversed. A few breaks are a finding for the credit officer. When most rows break, the columns were misread.
 */
export function followBalance(entries: Entry[]): Trail | Unread {
  const reversed = entries.toReversed();
  const ends = [entries[0]?.day ?? '', reversed[0]?.day ?? ''] as const;
  const byDay = (list: Entry[]) => list.toSorted((a, b) => a.day.localeCompare(b.day));
  const [forwards, backwards] = ends[0] <= ends[1] ? [entries, reversed] : [reversed, entries];
  const stray = steppingBack(forwards);
  if (stray) return { unreadable: 'statement_date_order', row: stray.row };

  const trail = [byDay(forwards), byDay(backwards)]
    .map(follow)
    .reduce((best, other) => (other.breaks.length < best.breaks.length ? other : best), follow(forwards));
  const unbalanced = trail.entries.find(
    (entry, index) => entry.balance === null && entry.day !== trail.entries[index + 1]?.day,
  );
  if (trail.opening !== null && unbalanced)
    return { unreadable: 'statement_no_balance', row: unbalanced.row };
  if (trail.unconfirmed) return { unreadable: 'statement_unclear_row', row: trail.unconfirmed };
  if (2 * trail.breaks.length > trail.checks)
    return { unreadable: 'statement_balances_differ', row: trail.breaks[0] };
  return trail;
}
