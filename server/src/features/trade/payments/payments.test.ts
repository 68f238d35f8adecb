import { eq } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { orders, payments } from '../../../base/tables/trade';
import { confirmTransfer } from '../../../demo/steps/payouts';
import { grantCredit } from '../../../demo/steps/underwriting';
import { openChanaLot } from '../../../testing/chana-lot';
import { postgresUrl } from '../../../testing/postgres';
import { race, startTwin } from '../../../testing/races';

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
