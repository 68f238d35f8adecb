import { daysBetween } from '@agri/core/rules/dates';
import { MAX_REPORT_DAYS } from '@agri/core/rules/documents';
import { toCsv } from '../../base/csv';
import type { Feature } from '../../base/feature';
import { route } from '../../base/http/route';
import { refuseInput } from '../../base/refusal';
import { purchaseRegister, salesRegister } from './registers';
import { trialBalance } from './trial-balance';

const BUILDERS = { sales: salesRegister, purchases: purchaseRegister, trial_balance: trialBalance };

export const reports: Feature = {
  routes: [
    route('GET /ops/reports/:name', async (ctx, { params: { name }, query, language }) => {
      const days = daysBetween(query.from, query.to) + 1;
      if (days < 1 || days > MAX_REPORT_DAYS) refuseInput('report_period', { days: MAX_REPORT_DAYS });
      return {
        name: `${name}-${query.from}-${query.to}.csv`,
        bytes: toCsv(await BUILDERS[name](ctx, query, language)),
      };
    }),
  ],
};
