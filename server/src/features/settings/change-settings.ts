import type { Read } from '@agri/core/contract/index';
import type { Place } from '@agri/core/rules/places';
import { shortDecimal } from '@agri/core/rules/decimal';
import { sql } from 'drizzle-orm';
import type { Actor } from '../../base/actor';
import { logEvent } from '../../base/audit-log';
import type { Context } from '../../base/context';
import { refuse, refuseField } from '../../base/refusal';
import { type Platform, readSettings, saveSettings, type Settings } from './store';

const subject_id = 'settings';

/** Makes administrators take turns, so that neither undoes what the other has just saved. */
async function lockSettings(ctx: Context): Promise<Settings> {
  await ctx.db.execute(sql`select pg_advisory_xact_lock(hashtext(${subject_id}))`);
  return readSettings(ctx);
}

export async function changePlatform(ctx: Context, admin: Actor, platform: Platform): Promise<void> {
  // The platform's state decides between IGST and its two halves on every sale.
  if (!platform.gstin.startsWith(platform.location.state)) refuseField('gstin', 'gstin_other_state');
  await saveSettings(ctx, { platform });
  const details = { gstin: platform.gstin, account_last4: platform.bank_account.slice(-4) };
  await logEvent(ctx, admin, { event: 'platform_changed', subject_id, details });
}

export async function changeNumbers(
  ctx: Context,
  admin: Actor,
  changes: Read<'PATCH /ops/settings/numbers', 'body'>,
): Promise<void> {
  const { transit_loss_tolerance, transit_loss_review } = { ...(await lockSettings(ctx)), ...changes };
  if (transit_loss_review < transit_loss_tolerance)
    refuseField('transit_loss_review', 'too_small', { min: shortDecimal(transit_loss_tolerance) });
  await saveSettings(ctx, changes);
  await logEvent(ctx, admin, { event: 'numbers_changed', subject_id, details: changes });
}

export async function changeFreightRate(
  ctx: Context,
  admin: Actor,
  route: Read<'PUT /ops/settings/freight-rates', 'body'>,
): Promise<void> {
  const { freight_rates } = await lockSettings(ctx);
  await saveSettings(ctx, {
    freight_rates: { ...freight_rates, [`${route.from}-${route.to}`]: route.rate ?? undefined },
  });
  await logEvent(ctx, admin, {
    event: route.rate === null ? 'freight_rate_removed' : 'freight_rate_set',
    subject_id,
    details: route,
  });
}

export async function changePorts(ctx: Context, admin: Actor, ports: Place[]): Promise<void> {
  await saveSettings(ctx, { ports });
  await logEvent(ctx, admin, { event: 'ports_changed', subject_id, details: { ports: ports.length } });
}

export async function changeFeatures(
  ctx: Context,
  admin: Actor,
  changes: Read<'PATCH /ops/settings/features', 'body'>,
): Promise<void> {
  const before = await lockSettings(ctx);
  const { lender_name = before.lender_name } = changes;
  if (changes.flags?.instant_loans && !lender_name) refuse('lender_needed');
  await saveSettings(ctx, { flags: { ...before.flags, ...changes.flags }, lender_name });
  await logEvent(ctx, admin, {
    event: 'features_changed',
    subject_id,
    details: { ...changes.flags, lender_name },
  });
}
