import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { openWheatSale } from '../../testing/wheat-sale';

const UTR = 'ZZZZN27006000001';

async function awaitingTransfer() {
  const sale = await openWheatSale({ bankTransfers: true });
  const { stage, buyer, confirmed, pay } = sale;
  async function start(given?) {
    const order = given ?? (await confirmed());
    const params = { id: (await pay(order)).transfer_id };
    return {
      order,
      params,
      status: async () => (await buyer.call('GET /orders/:id', { params: { id: order.id } })).status,
      report: (utr = UTR) => buyer.attempt('POST /transfers/:id/utr', { params, body: { utr } }),
      confirm: (body = {}) =>
        stage.staff.attempt('POST /ops/transfers/:id/confirm', {
          params,
          body: { value_date: stage.today(), ...body },
        }),
    };
  }
  return { ...sale, start };
}

test('nothing is captured until finance staff confirm it, once, with a UTR that is used once', async () => {
  const { stage, buyer, supplier, start } = await awaitingTransfer();
  const [payment, another] = [await start(), await start()];
  const { params } = payment;
  expect(await buyer.call('GET /transfers/:id', { params })).toMatchObject({
    status: 'created',
    amount: '107663.20',
    pay_to: { bank_ifsc: 'ZZZZ0000001' },
  });
  expect((await supplier.attempt('GET /transfers/:id', { params })).status).toBe(404);
  expect((await payment.confirm()).body.fields).toHaveProperty('utr');

  await payment.report(' zzzzn 27006 000001');
  expect((await another.report()).body.code).toBe('utr_already_used');
  expect((await buyer.attempt('POST /transfers/:id/abandon', { params })).status).toBe(409);
  await stage.advance(48);
  expect(await payment.status()).toBe('confirmed');
  expect(await stage.staff.call('GET /ops/queues')).toMatchObject({ payments: 1 });

  expect((await payment.confirm({ value_date: '2027-01-09' })).status).toBe(422);
  expect((await payment.confirm({ value_date: '2027-01-07' })).body).toMatchObject({
    status: 'captured',
    value_date: '2027-01-07',
    utr: UTR,
  });
  expect((await payment.confirm()).status).toBe(409);
  expect(await payment.status()).toBe('paid');
  expect((await another.confirm({ utr: UTR })).body.code).toBe('utr_already_used');

  await buyer.call('POST /transfers/:id/abandon', { params: another.params });
  expect((await start(another.order)).params).not.toEqual(another.params);
});

test('a wrong amount is rejected and returned, and a return that fails is queued again', async () => {
  const { stage, start, atDesk } = await awaitingTransfer();
  const payment = await start();
  await payment.report();
  expect((await payment.confirm({ amount: '1,00,000' })).body.status).toBe('failed');
  expect(await payment.status()).toBe('confirmed');
  expect((await (await start(payment.order)).report()).body.code).toBe('utr_already_used');

  const [returning] = await atDesk('to_export');
  expect(returning).toMatchObject({ purpose: 'return', amount: '100000.00' });
  await stage.staff.call('POST /ops/bank-files');
  await stage.staff.call('POST /ops/transfers/:id/reject', {
    params: { id: returning.id },
    body: { reason: 'The bank was closed.' },
  });
  await stage.advance(1);
  await stage.advance(1);
  expect(await atDesk('to_export')).toMatchObject([{ purpose: 'return', amount: '100000.00' }]);
});

test('a payout leaves in one bank file, as text, and drops out of it once settled', async () => {
  const { stage, sell, atDesk } = await awaitingTransfer();
  await (await sell()).takeEarly();
  const [{ id, number }] = await atDesk('to_export');
  const markPaid = () =>
    stage.staff.attempt('POST /ops/transfers/:id/confirm', {
      params: { id },
      body: { value_date: stage.today(), utr: UTR },
    });
  expect((await markPaid()).body.code).toBe('transfer_not_exported');

  const files = await Promise.all(
    [stage.staff, stage.secondStaff].map((staff) => staff.attempt('POST /ops/bank-files')),
  );
  expect(files.map(({ status }) => status).sort()).toEqual([200, 409]);
  const params = { id: files.find(({ status }) => status === 200).body.id };
  const rows = async () =>
    parse(await stage.staff.download('GET /ops/bank-files/:id/csv', { params }), { bom: true, from: 2 });
  expect(await rows()).toEqual([
    [`TR-${number}`, "'=1+1 Growers", '000123456789', expect.stringMatching(/^ZZZZ0/), '99506.85', 'payout'],
  ]);
  await markPaid();
  expect(await rows()).toEqual([]);
});
