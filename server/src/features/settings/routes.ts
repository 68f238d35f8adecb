import { toDecimal } from '@agri/core/rules/decimal';
import { STATE_CODES } from '@agri/core/rules/places';
import { TUNABLE_NAMES, type TunableName, TUNABLES } from '@agri/core/rules/settings';
import type { Context } from '../../base/context';
import { route } from '../../base/http/route';
import {
  changeFeatures,
  changeFreightRate,
  changeNumbers,
  changePlatform,
  changePorts,
} from './change-settings';
import { flagsOf, readSettings } from './store';

async function showSettings(ctx: Context) {
  const settings = await readSettings(ctx);
  const written = (name: TunableName) =>
    TUNABLES[name].unit === 'whole' ? String(settings[name]) : toDecimal(settings[name]);
  return {
    ...settings,
    flags: flagsOf(settings),
    numbers: Object.fromEntries(TUNABLE_NAMES.map((name) => [name, written(name)])) as Record<
      TunableName,
      string
    >,
    freight_rates: STATE_CODES.flatMap((from) =>
      STATE_CODES.flatMap((to) => {
        const rate = settings.freight_rates[`${from}-${to}`];
        return rate === undefined ? [] : [{ from, to, rate }];
      }),
    ),
  };
}

export const settingRoutes = [
  route('GET /ops/settings', showSettings),

  route('PUT /ops/settings/platform', async (ctx, { actor, body }) => {
    await changePlatform(ctx, actor, body);
    return showSettings(ctx);
  }),

  route('PATCH /ops/settings/numbers', async (ctx, { actor, body }) => {
    await changeNumbers(ctx, actor, body);
    return showSettings(ctx);
  }),

  route('PUT /ops/settings/freight-rates', async (ctx, { actor, body }) => {
    await changeFreightRate(ctx, actor, body);
    return showSettings(ctx);
  }),

  route('PUT /ops/settings/ports', async (ctx, { actor, body }) => {
    await changePorts(ctx, actor, body.ports);
    return showSettings(ctx);
  }),

  route('PATCH /ops/settings/features', async (ctx, { actor, body }) => {
    await changeFeatures(ctx, actor, body);
    return showSettings(ctx);
  }),
];
