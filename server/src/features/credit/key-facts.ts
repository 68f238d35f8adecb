import { addDays } from '@agri/core/rules/dates';
import { costOf } from '@agri/core/rules/loans/cost';
import { type Agreement, COOLING_OFF_DAYS, type DrawTenor } from '@agri/core/rules/loans/terms';
import { type Paise, percentOf } from '@agri/core/rules/money';
import type { Context } from '../../base/context';
import { refuse } from '../../base/refusal';
import type { Business } from '../../base/tables/accounts';
import type { Loan } from '../../base/tables/credit';
import type { Order } from '../../base/tables/trade';
import { readSettings, requirePlatform } from '../settings/store';

/** Terms that are on offer. Accepted, they are copied onto the loan, out of reach of any change of settings. */
export type Proposal = Agreement & Pick<Loan, 'fee' | 'proposal_number' | 'lender' | 'grievance_contact'>;

export function keyFactsOf(proposal: Proposal) {
  return {
    ...proposal,
    ...costOf(proposal),
    cooling_off_until: addDays(proposal.disbursed_on, COOLING_OFF_DAYS),
  };
}

/** A rate can change between reading the key facts and accepting them. */
export function requireCostAsRead(proposal: Proposal, expected: Paise | undefined): void {
  const { total_cost } = costOf(proposal);
  if ((expected ?? total_cost) !== total_cost) refuse('loan_cost_changed', { total_cost });
}

async function standingTerms(ctx: Context) {
  const settings = await readSettings(ctx);
  const { legal_name, grievance_contact } = requirePlatform(settings);
  return {
    lender: settings.lender_name ?? legal_name,
    grievance_contact,
    late_rate_pct: settings.late_charge_rate,
    disbursed_on: ctx.today,
  };
}

export async function proposeDraw(ctx: Context, order: Order, tenor: DrawTenor): Promise<Proposal> {
  return {
    ...(await standingTerms(ctx)),
    kind: 'draw',
    proposal_number: `WC-${order.number}-${tenor}`,
    principal: order.total_amount,
    annual_rate_pct: (await readSettings(ctx)).draw_rate,
    tenor,
    fee: 0,
  };
}

export async function proposeInstantLoan(
  ctx: Context,
  business: Business,
  { principal, annual_rate_pct, tenor }: Pick<Agreement, 'principal' | 'annual_rate_pct' | 'tenor'>,
): Promise<Proposal> {
  return {
    ...(await standingTerms(ctx)),
    kind: 'instant',
    proposal_number: `IL-${business.number}-${ctx.today.replaceAll('-', '')}-${tenor}`,
    principal,
    annual_rate_pct,
    tenor,
    fee: percentOf(principal, (await readSettings(ctx)).loan_fee),
  };
}
