import type { Call } from '@agri/core/contract/index';
import { toDecimal } from '@agri/core/rules/decimal';
import { sql } from 'drizzle-orm';
import type { Client } from '../../demo/client';
import { openBusiness } from '../../demo/steps/accounts';
import { grantCredit } from '../../demo/steps/underwriting';
import { lendALakh } from '../borrowers';
import { openStage } from '../stage';
import { chanceFrom } from './chance';

const INDORE = { line: 'Shed 4, Chhawni Mandi', district: 'Indore', state: '23', pin: '452001' } as const;
const KINDS_OF_BUSINESS = [{}, { location: INDORE }, {}, { registered: false }, { location: INDORE }];
const TRADING = "status = 'verified' and deletion_requested_at is null";
const OUT_OF_TURN_PERCENT = 6;

/** A small market, in which odd seeds pay by bank transfer and even ones through the local provider. */
export async function openWorld(seed: number) {
  const stage = await openStage({ bankTransfers: seed % 2 === 1 });
  const chance = chanceFrom(seed);
  const businesses: (Client & { id: string })[] = [];

  async function admitBusiness(details = chance.oneOf(KINDS_OF_BUSINESS)) {
    businesses.push(await openBusiness(stage, details));
  }

  const as = (id: string) => businesses.find((business) => business.id === id);

  /** A row that is `ready` for a move, or now and then any row, so that moves are also tried out of turn. */
  async function pick(table: string, ready = 'true') {
    const where = chance.percent(OUT_OF_TURN_PERCENT)
      ? 'true'
      : ready.replace(':today', `date '${stage.today()}'`);
    const { rows } = await stage.db.execute(sql.raw(`select * from ${table} where ${where} order by number`));
    return chance.oneOf(rows);
  }

  for (const details of KINDS_OF_BUSINESS) await admitBusiness(details);
  for (const buyer of businesses.slice(0, 3))
    await grantCredit(stage, buyer, String(chance.between(2, 12) * 1_00_000));
  await lendALakh(stage, chance.oneOf(businesses));

  return {
    stage,
    chance,
    businesses,
    admitBusiness,
    as,
    pick,
    trader: async (role: string, besides = '') =>
      as(
        (await pick('businesses', `${TRADING} and '${role}' = any(roles) and id::text <> '${besides}'`))?.id,
      ) ?? businesses[0],
  };
}

export type World = Awaited<ReturnType<typeof openWorld>>;

export interface Request {
  by: Client;
  call: Call;
  id?: string;
  body?: object;
}

/** How often it is chosen, and the request that it makes: none if it has no record to work on. */
export type Move = [weight: number, plan: (world: World) => Promise<Request | undefined> | Request];

/** A move on one row of `table`, whose id fills the call's path. */
export function onRow(
  weight: number,
  call: Call,
  [table, ready]: [table: string, ready?: string],
  plan: (row, world: World) => Omit<Request, 'call'> | Promise<Omit<Request, 'call'>>,
): Move {
  return [
    weight,
    async (world) => {
      const row = await world.pick(table, ready);
      return row && { call, id: row.id, ...(await plan(row, world)) };
    },
  ];
}

export const reason = 'Chosen by the simulation';

export const staffDecision = (_row: unknown, { stage }: World) => ({ by: stage.staff, body: { reason } });

/** From `least` to `most` per cent of a figure, as the API takes it. */
export const near = ({ chance }: World, hundredths: number, least: number, most: number) =>
  toDecimal(Math.round((hundredths * chance.between(least * 100, most * 100)) / 100_00));
