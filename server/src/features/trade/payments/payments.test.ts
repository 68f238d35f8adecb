import { eq } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { transact } from '../../../base/context';
import { orderingStrikes, orders, payments } from '../../../base/tables/trade';
import { confirmTransfer } from '../../../demo/steps/payouts';
import { grantCredit } from '../../../demo/steps/underwriting';
import { openChanaLot } from '../../../testing/chana-lot';
import { postgresUrl } from '../../../testing/postgres';
import { race, startTwin } from '../../../testing/races';
import { saveSettings } from '../../settings/store';

const ON_CREDIT = { method: 'working_capital', tenor_days: 30, accept_terms: true };

async function toPay(options = {}) {
  const trade = await openChanaLot(options);
  const { buyer, request, step, seen } = trade;
  const order = (await step(buyer, (await request()).body, 'confirm')).body;
  return {
    ...trade,
    order,
    pay: (body = { method: 'gateway' }, user = buyer) => step(user, order, 'payments', body),
    read: () => seen(buyer, order),
  };
}

test('a failed payment leaves the order confirmed, and it is then paid once', async () => {
  const { stage, supplier, pay, read } = await toPay();
  expect((await pay(undefined, supplier)).status).toBe(409);
  expect((await pay({ ...ON_CREDIT, accept_terms: false })).status).toBe(422);
  stage.faults.fail_next_payment = true;
  expect((await pay()).body.status).toBe('failed');
  expect(await read()).toMatchObject({ status: 'confirmed', actions: { pay: { blocked: null } } });
  expect((await pay()).body).toMatchObject({ status: 'captured', amount: '307150.00' });
  expect((await pay()).status).toBe(409);
});

test('a capture that the server did not live to record is found by the retry', async () => {
  const { stage, pay, read } = await toPay();
  const create = vi
    .spyOn(stage.services.provider, 'create')
    .mockRejectedValueOnce(new Error('Stopped after the capture'));
  vi.spyOn(stage.services.log, 'error').mockReturnValue();
  const first = (await pay()).body;
  expect((await pay()).body).toMatchObject({ id: first.id, status: 'captured' });
  expect(create.mock.calls[1]).toEqual(create.mock.calls[0]);
  expect(await stage.db.$count(payments)).toBe(1);
  expect((await read()).status).toBe('paid');
});

test('a transfer under way holds the cancellation off once, and money that comes after it is refunded', async () => {
  const { stage, buyer, pay, read } = await toPay({ bankTransfers: true });
  const { transfer_id } = (await pay()).body;
  await stage.advance(7 * 24);
  expect((await read()).status).toBe('confirmed');
  await stage.advance(24);
  expect(await read()).toMatchObject({ status: 'cancelled', cancelled_at: '2027-01-13T18:30:00.000Z' });

  await confirmTransfer(stage, buyer, transfer_id);
  expect(await read()).toMatchObject({
    status: 'cancelled',
    refunded_amount: '307150.00',
    payment: { status: 'refunded' },
  });
  expect(
    (await stage.staff.call('GET /ops/transfers', { query: { stage: 'to_export' } })).items,
  ).toMatchObject([{ purpose: 'refund', amount: '307150.00' }]);
});

test.each([
  ['2027-01-07', { on_time: 1, cleared: true }],
  ['2027-01-14', { on_time: 0, cleared: false }],
])(
  'money confirmed after the cancellation counts from %s, when it arrived',
  async (arrivedOn, { on_time, cleared }) => {
    const { stage, buyer, pay } = await toPay({ bankTransfers: true });
    const { transfer_id } = (await pay()).body;
    await stage.advance(8 * 24);
    await confirmTransfer(stage, buyer, transfer_id, arrivedOn);
    expect((await buyer.call('GET /credit-history')).items.at(-1)).toMatchObject({ due: 1, on_time });
    const [strike] = await stage.db.select().from(orderingStrikes);
    expect(strike.cleared_at !== null).toBe(cleared);
  },
);

test('a draw is refused if its cost is no longer what the key facts showed', async () => {
  const { stage, buyer, order, pay } = await toPay();
  await grantCredit(stage, buyer, '500000');
  const [facts] = (await buyer.call('GET /orders/:id/working-capital', { params: { id: order.id } })).tenors;
  await transact(stage.services, (ctx) => saveSettings(ctx, { draw_rate: 18_00 }));
  expect((await pay({ ...ON_CREDIT, expected_cost: facts.total_cost })).body.code).toBe('loan_cost_changed');
  expect((await buyer.call('GET /credit-line')).used).toBe('0.00');
  expect((await pay({ ...ON_CREDIT, expected_cost: '4544.14' })).body.status).toBe('captured');
});

test.runIf(postgresUrl)(
  'a direct payment and a draw arrive together on two servers, and one wins',
  async () => {
    const { stage, buyer, order, pay, read } = await toPay();
    await grantCredit(stage, buyer, '500000');
    const twin = await startTwin(stage);
    const lock = stage.db.select().from(orders).where(eq(orders.id, order.id)).for('update');
    const [direct, draw] = await race(stage, lock, [() => pay(), () => pay(ON_CREDIT, twin.as(buyer))]);
    expect([direct.status, draw.status].sort()).toEqual([200, 409]);
    expect((await buyer.call('GET /credit-line')).used).toBe(draw.status === 200 ? '307150.00' : '0.00');
    expect((await read()).status).toBe('paid');
  },
);
