import { randomUUID } from 'node:crypto';
import { after, HOUR } from '@agri/core/rules/dates';
import { sql } from 'drizzle-orm';
import { expect, vi } from 'vitest';
import { tableNames } from '../../base/backup/tables';
import { findDiscrepancies } from '../../find-discrepancies';
import { accountMoves } from './account-moves';
import { deliveryMoves } from './delivery-moves';
import { moneyMoves } from './money-moves';
import { tradeMoves } from './trade-moves';
import { openWorld, type Request, type World } from './world';

const MOVES = [...tradeMoves, ...deliveryMoves, ...moneyMoves, ...accountMoves];
const JUMPS_IN_HOURS = [1, 1, 2, 2, 5, 5, 13, 25, 49, 73, 16 * 24, 45 * 24];
const PERCENT = {
  clockJump: 4,
  newBusiness: 0.5,
  wrongCaller: 4,
  providerFails: 10,
  providerSilent: 5,
  repeated: 15,
};

/** How many times each call was accepted and refused. */
export type Tally = Record<string, { accepted: number; refused: number }>;

/** Gives a function that sums up every row of every table, so that any change shows. */
async function fingerprinter({ stage: { db } }: World) {
  const sums = (await tableNames(db)).map(
    (table) => `(select sum(hashtextextended(each::text, 0))::text from "${table}" each) as "${table}"`,
  );
  return async () => (await db.execute(sql.raw(`select ${sums.join()}`))).rows[0];
}

/** The provider may refuse its next transfer, or never answer, which leaves it to the sweep. */
function upsetProvider({ stage, chance }: World) {
  stage.faults.fail_next_payment = chance.percent(PERCENT.providerFails);
  stage.faults.fail_next_payout = chance.percent(PERCENT.providerFails);
  const { provider } = stage.services;
  if (provider.name !== 'local' || !chance.percent(PERCENT.providerSilent)) return () => undefined;
  const silenced = (['create', 'collect', 'refund', 'payOut'] as const).map((move) =>
    vi.spyOn(provider, move).mockResolvedValue({ status: 'created' }),
  );
  return () => silenced.forEach((spy) => spy.mockRestore());
}

async function nextRequest(world: World): Promise<Request> {
  const { chance, stage, businesses } = world;
  const request = await chance.byWeight(MOVES)(world);
  if (!request) return nextRequest(world);
  return chance.percent(PERCENT.wrongCaller)
    ? { ...request, by: chance.oneOf([...businesses, stage.staff]) }
    : request;
}

/** Plays one world, and checks everything that must hold after each step. */
export async function simulate(seed: number, steps: number, tally: Tally = {}): Promise<Tally> {
  const world = await openWorld(seed);
  const { stage, chance } = world;
  const fingerprint = await fingerprinter(world);
  const loggedErrors = vi.spyOn(stage.services.log, 'error');
  const story: string[] = [];
  const where = () => `Seed ${seed}, step ${story.length}, after:\n${story.slice(-8).join('\n')}\n`;

  async function jumpClock() {
    const hours = chance.oneOf(JUMPS_IN_HOURS);
    // As after downtime, deadlines may have passed that no job has seen yet.
    const jobsRun = chance.percent(75);
    story.push(`${hours} hours pass${jobsRun ? '' : ', with no jobs run'}`);
    stage.clock.moveTo(after(stage.clock.now(), hours * HOUR));
    if (jobsRun) await stage.runJobs();
  }

  /** Says whether it was accepted. */
  async function send({ by, call, id, body = {} }: Request) {
    const parts = { params: { id }, body, headers: { 'idempotency-key': randomUUID() } };
    const before = await fingerprint();
    const answer = await by.attempt(call, parts);
    story.push(`${call} ${id ?? ''} ${JSON.stringify(body)}: ${answer.status} ${answer.body.code ?? ''}`);
    expect(answer.status, where()).toBeLessThan(500);

    const accepted = answer.status === 200;
    (tally[call] ??= { accepted: 0, refused: 0 })[accepted ? 'accepted' : 'refused']++;
    if (!accepted) expect(await fingerprint(), `A refusal changed something. ${where()}`).toEqual(before);
    else if (chance.percent(PERCENT.repeated)) {
      const once = await fingerprint();
      expect((await by.attempt(call, parts)).body, `A repeat had another answer. ${where()}`).toEqual(
        answer.body,
      );
      expect(await fingerprint(), `A repeat changed something. ${where()}`).toEqual(once);
    }
    if (accepted && body.method === 'working_capital') {
      const { limit, used } = await by.call('GET /credit-line');
      expect(Number(used), `A draw passed the limit. ${where()}`).toBeLessThanOrEqual(Number(limit));
    }
    return accepted;
  }

  /** False for a refusal, which leaves the very data and time that the last check saw. */
  async function step() {
    if (chance.percent(PERCENT.clockJump)) await jumpClock();
    else if (chance.percent(PERCENT.newBusiness)) {
      story.push('A business joins');
      await world.admitBusiness();
    } else return send(await nextRequest(world));
    return true;
  }

  while (story.length < steps) {
    const restoreProvider = upsetProvider(world);
    const changed = await step();
    restoreProvider();
    expect(loggedErrors.mock.calls, where()).toEqual([]);
    if (changed) expect(await findDiscrepancies(stage.db, stage.clock.now()), where()).toEqual([]);
  }
  return tally;
}
