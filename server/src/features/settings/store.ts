import type { Paise } from '@agri/core/rules/money';
import type { Place, StateCode } from '@agri/core/rules/places';
import { type Flag, FLAGS, type TunableName, TUNABLES } from '@agri/core/rules/settings';
import { sql } from 'drizzle-orm';
import type { Context } from '../../base/context';
import { refuse } from '../../base/refusal';
import { prepared } from '../../base/rows';
import { settings } from '../../base/tables/system';

/** The platform's own details, as they appear on its papers and payment instructions. */
export interface Platform {
  legal_name: string;
  gstin: string;
  location: Place;
  bank_ifsc: string;
  bank_account: string;
  grievance_contact: string;
}

export interface Settings extends Record<TunableName, number> {
  platform: Platform | null;
  /** The regulated lender behind loans. */
  lender_name: string | null;
  flags: Partial<Record<Flag, boolean>>;
  /** Per quintal, by `from-to`, for the pairs of states that have a rate of their own. */
  freight_rates: Partial<Record<`${StateCode}-${StateCode}`, Paise>>;
  /** Where overseas buyers take delivery. `line` is the port's name. */
  ports: Place[];
}

const INITIAL: Settings = {
  ...(Object.fromEntries(Object.entries(TUNABLES).map(([name, { initial }]) => [name, initial])) as Record<
    TunableName,
    number
  >),
  platform: null,
  lender_name: null,
  flags: {},
  freight_rates: {},
  ports: [],
};

const changedSettings = prepared((db) => db.select().from(settings));

const alreadyRead = new WeakMap<Context, Promise<Settings>>();

async function load(ctx: Context): Promise<Settings> {
  const changed = await changedSettings(ctx.db);
  return { ...INITIAL, ...Object.fromEntries(changed.map(({ name, value }) => [name, value.is])) };
}

/** Read once for each request or transaction, however many use cases ask. */
export function readSettings(ctx: Context): Promise<Settings> {
  const read = alreadyRead.get(ctx) ?? load(ctx);
  alreadyRead.set(ctx, read);
  return read;
}

export async function saveSettings(ctx: Context, changes: Partial<Settings>): Promise<void> {
  const rows = Object.entries(changes).map(([name, is]) => ({ name, value: { is } }));
  if (!rows.length) return;
  await ctx.db
    .insert(settings)
    .values(rows)
    .onConflictDoUpdate({ target: settings.name, set: { value: sql`excluded.value` } });
  alreadyRead.delete(ctx);
}

/** Trade waits until an administrator has entered these. */
export function requirePlatform({ platform }: Settings): Platform {
  return platform ?? refuse('platform_not_ready');
}

/** A cash loan needs a regulated lender, so that feature is on only once one is named. */
export function flagsOf({ flags, lender_name }: Settings): Record<Flag, boolean> {
  const switched = Object.fromEntries(FLAGS.map((flag) => [flag, flags[flag] ?? false])) as Record<
    Flag,
    boolean
  >;
  return { ...switched, instant_loans: switched.instant_loans && lender_name !== null };
}

export async function requireFlag(ctx: Context, flag: Flag): Promise<void> {
  if (!flagsOf(await readSettings(ctx))[flag]) refuse('feature_off');
}
