import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { requirements } from '../../../base/tables/trade';
import { openBusiness } from '../../../demo/steps/accounts';
import { proveLot } from '../../../demo/steps/lots';
import { openChanaLot } from '../../../testing/chana-lot';
import { postgresUrl } from '../../../testing/postgres';
import { race, startTwin } from '../../../testing/races';

const WANTED = {
  commodity_id: 'chana',
  grade: 'A',
  qty: '300',
  target_price: '6000',
  window_start: '2027-01-08',
  window_end: '2027-01-20',
};

async function posted() {
  const trade = await openChanaLot();
  const { stage, buyer, supplier } = trade;
  const rival = await openBusiness(stage, { commodity_ids: ['chana'] });
  const { id } = await buyer.call('POST /requirements', { body: WANTED });
  return {
    ...trade,
    rival,
    params: { id },
    read: (user = buyer) => user.call('GET /requirements/:id', { params: { id } }),
    quotesSeenBy: async (user) => (await user.call('GET /quotes', { query: { requirement_id: id } })).items,
    quote: async (body = {}, user = supplier) =>
      (
        await user.attempt('POST /quotes', {
          body: { requirement_id: id, qty: '200', supplier_price: '5800', ...body },
        })
      ).body,
    accept: (quote, body = {}, user = buyer) =>
      user.attempt('POST /quotes/:id/accept', { params: { id: quote.id }, body }),
  };
}

test('matching suppliers are told, see the target net of the margin, and see no rival’s quote', async () => {
  const { stage, buyer, supplier, rival, params, read, quote, quotesSeenBy } = await posted();
  const outsider = await openBusiness(stage, { commodity_ids: ['cumin'] });
  expect((await supplier.call('GET /notifications')).items[0].text).toContain('300 quintals');
  expect((await supplier.call('GET /home')).open_actions).toContainEqual({
    kind: 'requirements_to_quote',
    role: 'supplier',
    count: 1,
  });
  expect((await read(supplier)).target_price).toBe('5820.00');
  expect((await outsider.attempt('GET /requirements/:id', { params })).status).toBe(404);
  expect((await quote({}, outsider)).code).toBe('not_found');
  expect((await quote({ qty: '301' })).fields.qty).toContain('300');

  const own = await quote();
  await quote({ supplier_price: '5750' }, rival);
  expect((await quotesSeenBy(supplier)).map(({ id }) => id)).toEqual([own.id]);
  expect((await rival.attempt('GET /quotes/:id', { params: { id: own.id } })).status).toBe(404);
  expect(await quotesSeenBy(buyer)).toMatchObject(Array(2).fill({ status: 'submitted', buyer_price: null }));
  expect([(await read()).open_quotes, (await read(supplier)).open_quotes]).toEqual([2, 1]);
  expect([(await read()).all_quotes, (await read(supplier)).all_quotes]).toEqual([2, 1]);
});

test('a quote is priced by staff or by the standing margin, and expires 48 hours from its submission', async () => {
  const { stage, buyer, rival, quote, accept, quotesSeenBy } = await posted();
  const [byStaff, byItself] = [await quote(), await quote({}, rival)];
  expect((await accept(byStaff)).body.code).toBe('quote_being_priced');
  expect((await stage.staff.call('GET /ops/queues')).pricing).toBe(2);
  await stage.staff.call('POST /ops/quotes/:id/price', {
    params: { id: byStaff.id },
    body: { buyer_price: '6304.35' },
  });
  await stage.advance(1);
  expect(await quotesSeenBy(buyer)).toMatchObject([
    { id: byItself.id, buyer_price: '5980.00', landed_price: '6040.00' },
    { buyer_price: '6304.35' },
  ]);

  stage.clock.moveTo(new Date('2027-01-08T06:30:00Z'));
  expect(await quotesSeenBy(buyer)).toMatchObject(
    Array(2).fill({
      status: 'expired',
      actions: { accept: { blocked: expect.stringContaining('expired') } },
    }),
  );
  expect((await accept(byItself)).body.code).toBe('quote_expired');
});

test('a requirement fills in parts, from a named lot too, and a cancelled order gives its part back', async () => {
  const { stage, buyer, supplier, rival, lot, stock, step, read, quote, accept, quotesSeenBy } =
    await posted();
  await proveLot(stage, supplier, lot);
  expect((await quote({ lot_id: lot.id }, rival)).fields).toHaveProperty('lot_id');
  const [fromLot, second, third] = [
    await quote({ lot_id: lot.id }),
    await quote({}, rival),
    await quote({ qty: '20' }, rival),
  ];
  await stage.advance(1);

  const order = (await accept(fromLot, { qty: '150' })).body;
  expect(order).toMatchObject({
    status: 'confirmed',
    qty: '150.00',
    promised_date: '2027-01-20',
    proofs: [{ type: 'photo' }, { type: 'lab_report' }],
  });
  expect((await stock()).qty_available).toBe('50.00');
  expect((await accept(fromLot)).body.code).toBe('quote_closed');
  expect((await accept(second, { qty: '151' })).status).toBe(422);
  await accept(second, { qty: '145' });
  expect(await read()).toMatchObject({ status: 'filled', qty_filled: '295.00' });
  expect((await quotesSeenBy(rival))[0]).toMatchObject({
    id: third.id,
    status: 'rejected',
    ending: 'requirement_filled',
  });

  await step(buyer, order, 'cancel', { reason: 'The godown is full.' });
  expect(await read()).toMatchObject({ status: 'open', qty_filled: '145.00' });
  await stage.advance(15 * 24);
  expect((await read()).status).toBe('closed');
});

test('a revision is a new quote, and deleting withdraws a quote and closes a quoted requirement', async () => {
  const { stage, buyer, supplier, params, read, quote, accept } = await posted();
  const edit = (body) => buyer.attempt('PATCH /requirements/:id', { params, body });
  expect((await edit({ window_end: '2027-01-07' })).status).toBe(422);
  expect((await edit({ grade: 'B', target_price: null })).body).toMatchObject({
    grade: 'B',
    target_price: null,
  });
  const first = await quote();
  expect((await edit({ grade: 'A' })).body.code).toBe('requirement_quoted');
  await stage.advance(1);

  const revised = await supplier.call('PATCH /quotes/:id', {
    params: { id: first.id },
    body: { supplier_price: '5950' },
  });
  expect(revised).toMatchObject({ status: 'submitted', qty: '200.00', supplier_price: '5950.00' });
  expect((await accept(first)).status).toBe(409);
  expect(await supplier.call('DELETE /quotes/:id', { params: { id: revised.id } })).toMatchObject({
    status: 'rejected',
    ending: 'withdrawn',
  });
  await buyer.call('DELETE /requirements/:id', { params });
  expect((await read()).status).toBe('closed');

  const unquoted = { id: (await buyer.call('POST /requirements', { body: WANTED })).id };
  await buyer.call('DELETE /requirements/:id', { params: unquoted });
  expect((await buyer.attempt('GET /requirements/:id', { params: unquoted })).status).toBe(404);
});

test.runIf(postgresUrl)('two acceptances on two servers never overfill a requirement', async () => {
  const { stage, buyer, rival, params, read, quote, accept } = await posted();
  const [one, other] = [await quote(), await quote({}, rival)];
  await stage.advance(1);
  const twin = await startTwin(stage);
  const lock = stage.db.select().from(requirements).where(eq(requirements.id, params.id)).for('update');
  const replies = await race(stage, lock, [
    () => accept(one, { qty: '200' }),
    () => accept(other, { qty: '200' }, twin.as(buyer)),
  ]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
  expect((await read()).qty_filled).toBe('200.00');
});
