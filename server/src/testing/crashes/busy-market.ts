import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { eq, ne } from 'drizzle-orm';
import { expect, onTestFinished } from 'vitest';
import { type Config, readConfig } from '../../base/config';
import { type Db, openDatabase } from '../../base/database/database';
import { databaseOf, withStoredData } from '../../base/stored-data';
import { loans } from '../../base/tables/credit';
import { lots } from '../../base/tables/lots';
import { receivables } from '../../base/tables/receivables';
import { firstAnswers, installation } from '../../base/tables/system';
import { orders, payments } from '../../base/tables/trade';
import { transfers } from '../../base/tables/transfers';
import { uploads } from '../../base/tables/uploads';
import { type Client, clientOf } from '../../demo/client';
import { setStage } from '../../demo/stage';
import { openBusiness } from '../../demo/steps/accounts';
import { orderOnCredit, repay } from '../../demo/steps/credit';
import { deliverOrder } from '../../demo/steps/delivery';
import { uploadPhoto } from '../../demo/steps/files';
import { confirmedOrder } from '../../demo/steps/trade';
import { grantCredit } from '../../demo/steps/underwriting';
import { findDiscrepancies } from '../../find-discrepancies';
import { productOn } from '../product-on';
import { persistentCaller } from './persistent-caller';
import { serverProcess } from './server-process';

const PAIRS = 6;

/** Opens the traders, and marks the data as a finished demo, so that the server adds none of its own. */
async function openTraders(config: Config) {
  const database = await openDatabase(databaseOf(config));
  const product = await productOn(database.db, config, new Date());
  const stage = await setStage(product, product.clock);
  const pairs = [];
  while (pairs.length < PAIRS) {
    const buyer = await openBusiness(stage);
    await grantCredit(stage, buyer, '2000000');
    pairs.push({ buyer, supplier: await openBusiness(stage) });
  }
  await database.db.update(installation).set({ demo_time: product.clock.now() });
  await database.close();
  return { stage, pairs };
}

async function expectWhole(db: Db, { data }: Config, trades: number, acknowledged: string[]) {
  expect(await findDiscrepancies(db, new Date())).toEqual([]);
  const keys = new Set((await db.select().from(firstAnswers)).map(({ key }) => key));
  expect(acknowledged.filter((key) => !keys.has(key))).toEqual([]);
  const files = await db.select().from(uploads);
  expect(files.filter(({ file_path }) => !existsSync(join(data, 'files', file_path)))).toEqual([]);

  const onceATrade = [lots, orders, payments, receivables].map((table) => db.$count(table));
  expect(await Promise.all(onceATrade)).toEqual([trades, trades, trades, trades]);
  expect({
    transfersInFlight: await db.$count(transfers, eq(transfers.status, 'created')),
    ordersUnfinished: await db.$count(orders, ne(orders.status, 'quality_accepted')),
    receivablesUnpaid: await db.$count(receivables, ne(receivables.status, 'paid')),
    drawsUnpaid: await db.$count(loans, ne(loans.principal_outstanding, 0)),
  }).toEqual({ transfersInFlight: 0, ordersUnfinished: 0, receivablesUnpaid: 0, drawsUnpaid: 0 });
}

/** A server process on which several pairs trade without pause, each from listing a lot to being paid. */
export async function openBusyMarket(data: string, DATABASE_URL?: string) {
  const config = readConfig({ mode: 'demo', data }, { DATABASE_URL });
  const { stage: local, pairs } = await openTraders(config);
  const server = serverProcess(config);
  await server.start();

  const { transport, events, acknowledged, counts } = persistentCaller(server);
  const remote = (user: Client) => clientOf(transport, user.token);
  const stage = { ...local, staff: remote(local.staff) };
  const awaitSweep = () => clientOf(transport).call('POST /demo/clock', { body: { advance_hours: 0.02 } });
  const done = { trades: 0, paymentsSwept: 0 };

  async function orderForCash(deal) {
    const order = await confirmedOrder(stage, deal);
    const params = { id: order.id };
    const { status } = await deal.buyer.call('POST /orders/:id/payments', {
      params,
      body: { method: 'gateway' },
    });
    if (status === 'created') done.paymentsSwept++;
    while ((await deal.buyer.call('GET /orders/:id', { params })).status !== 'paid') await awaitSweep();
    return { order, draw: undefined };
  }

  async function trade(buyer: Client, supplier: Client, onCredit: boolean) {
    const deal = { buyer, supplier, commodity_id: 'turmeric', qty: '10' };
    await uploadPhoto(supplier);
    const { order, draw } = onCredit ? await orderOnCredit(stage, deal) : await orderForCash(deal);
    await deliverOrder(stage, deal, order, [{ qty: '10', loaded: '9.9' }]);
    await buyer.call('POST /orders/:id/accept-quality', { params: { id: order.id } });
    const { items } = await supplier.call('GET /receivables', { query: { order_id: order.id } });
    await supplier.call('POST /early-payment-requests', { body: { receivable_id: items[0].id } });
    if (draw) await repay(buyer, draw);
    done.trades++;
  }

  let open = true;
  onTestFinished(() => void (open = false));
  const trading = Promise.all(
    pairs.map(async ({ buyer, supplier }, index) => {
      while (open) await trade(remote(buyer), remote(supplier), index % 3 === 0);
    }),
  );

  return {
    server,
    /** Waits for the `times`-th next event of the caller that `matches`, and fails if a trader has. */
    next(event: string, times = 1, matches = /(?:)/) {
      const seen = new Promise<string>((resolve) => {
        events.on(event, function count(detail: string) {
          if (!matches.test(detail) || --times > 0) return;
          events.off(event, count);
          resolve(detail);
        });
      });
      return Promise.race([seen, trading]);
    },
    /** Lets each trade finish, stops the server, and checks that everything happened exactly once. */
    async closeAndCheck() {
      open = false;
      await trading;
      await awaitSweep();
      await awaitSweep();
      await server.stop('SIGTERM');
      await withStoredData(config, (db) => expectWhole(db, config, done.trades, acknowledged));
      console.log({ ...done, writesAcknowledged: acknowledged.length, writesCutOff: counts.cutOff });
    },
  };
}
