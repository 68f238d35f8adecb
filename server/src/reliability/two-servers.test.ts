import { randomUUID } from 'node:crypto';
import { after, DAY } from '@agri/core/rules/dates';
import { and, eq, like } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { loans } from '../base/tables/credit';
import { tradeDocuments } from '../base/tables/documents';
import { lots } from '../base/tables/lots';
import { auditLog } from '../base/tables/system';
import { transfers } from '../base/tables/transfers';
import { openBusiness } from '../demo/steps/accounts';
import { assignLorry, completedOrder, dispatchLorry } from '../demo/steps/delivery';
import { listLot } from '../demo/steps/lots';
import { confirmedOrder, paidOrder } from '../demo/steps/trade';
import { grantCredit } from '../demo/steps/underwriting';
import { postgresUrl } from '../testing/postgres';
import { race, startTwin } from '../testing/races';
import { openStage } from '../testing/stage';

async function inTurn<Result>(times: number, make: () => Promise<Result>) {
  const made: Result[] = [];
  while (made.length < times) made.push(await make());
  return made;
}

const withStatus = (answers: { status: number }[], status: number) =>
  answers.filter((answer) => answer.status === status).length;

async function openMarket() {
  const stage = await openStage();
  return { stage, buyer: await openBusiness(stage), supplier: await openBusiness(stage) };
}

/** Gives the user on each server by turns. */
async function bothServers(stage) {
  const twin = await startTwin(stage);
  return (user, turn: number) => (turn % 2 ? twin.as(user) : user);
}

describe.runIf(postgresUrl)('two servers on one PostgreSQL', () => {
  test('share the stock, the credit limit and the memory of repeated requests', async () => {
    const { stage, buyer, supplier } = await openMarket();
    const on = await bothServers(stage);
    const lot = await listLot(supplier, { qty_available: '40' });
    const lotRow = stage.db.select().from(lots).where(eq(lots.id, lot.id)).for('update');
    const body = { lot_id: lot.id, qty: '10' };

    const headers = { 'idempotency-key': randomUUID() };
    const repeats = await Promise.all(
      [0, 1, 2, 3].map((turn) => on(buyer, turn).call('POST /orders', { body, headers })),
    );
    expect(new Set(repeats.map(({ id }) => id)).size).toBe(1);

    const orders = await inTurn(8, () => buyer.call('POST /orders', { body }));
    const confirmations = await race(
      stage,
      lotRow,
      orders.map(
        ({ id }, turn) =>
          () =>
            on(buyer, turn).attempt('POST /orders/:id/confirm', { params: { id } }),
      ),
    );
    expect([withStatus(confirmations, 200), withStatus(confirmations, 409)]).toEqual([4, 4]);

    // Each order costs about ₹61,000.
    await grantCredit(stage, buyer, '150000');
    const draw = { method: 'working_capital', tenor_days: 30, accept_terms: true };
    await Promise.all(
      orders.map(({ id }, turn) =>
        on(buyer, turn).attempt('POST /orders/:id/payments', { params: { id }, body: draw }),
      ),
    );
    expect(await stage.db.$count(loans)).toBe(2);
  });

  test('share the limits on sign-in codes and on tries', async () => {
    const stage = await openStage();
    const on = await bothServers(stage);
    const atOnce = (times: number, call, body: object) =>
      Promise.all(
        Array.from({ length: times }, (_, turn) => on(stage.stranger, turn).attempt(call, { body })),
      );

    const asked = await atOnce(12, 'POST /auth/request-code', { phone: '+919800000001' });
    expect([withStatus(asked, 200), withStatus(asked, 429)]).toEqual([5, 7]);

    const phone = '+919800000002';
    await stage.stranger.call('POST /auth/request-code', { body: { phone } });
    const code = stage.sms.lastCode(phone);
    // Six wrong tries are one too many only if both servers' are counted together.
    await atOnce(6, 'POST /auth/verify', { phone, code: code === '000000' ? '000001' : '000000' });
    expect(withStatus(await atOnce(2, 'POST /auth/verify', { phone, code }), 200)).toBe(0);
  });

  test('number invoices with no gap and no repeat, though some dispatches are refused', async () => {
    const { stage, buyer, supplier } = await openMarket();
    const on = await bothServers(stage);
    const deal = { buyer, supplier, commodity_id: 'turmeric', qty: '10' };
    const lorries = await inTurn(8, async () => assignLorry(stage, await paidOrder(stage, deal), '10'));
    await Promise.allSettled(
      lorries.flatMap((lorry) => [0, 1].map((turn) => dispatchLorry(on(supplier, turn), lorry))),
    );

    const { number } = tradeDocuments;
    const invoices = await stage.db
      .select({ number })
      .from(tradeDocuments)
      .where(like(number, 'INV/%'))
      .orderBy(number);
    expect(invoices).toEqual(lorries.map((_, index) => ({ number: `INV/26-27/00000${index + 1}` })));
  });

  test('carry out each deadline once', async () => {
    const { stage, buyer, supplier } = await openMarket();
    const lot = await listLot(supplier);
    const deal = { buyer, supplier, lot, qty: '10' };
    await inTurn(8, () => completedOrder(stage, deal));
    await inTurn(4, () => confirmedOrder(stage, deal));
    await inTurn(4, () => buyer.call('POST /orders', { body: { lot_id: lot.id, qty: '10' } }));

    stage.clock.moveTo(after(stage.clock.now(), 16 * DAY));
    const twin = await startTwin(stage);
    await Promise.all([stage.runJobs(), twin.runJobs()]);

    const { db } = stage;
    expect(await db.$count(auditLog, eq(auditLog.event, 'order_cancelled'))).toBe(8);
    expect(
      await db.$count(transfers, and(eq(transfers.purpose, 'payout'), eq(transfers.status, 'captured'))),
    ).toBe(8);
    expect(await db.select({ left: lots.qty_available }).from(lots)).toEqual([{ left: 120_00 }]);
  });
});
