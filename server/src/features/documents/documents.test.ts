import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { documentSeries } from '../../base/tables/documents';
import { openBusiness } from '../../demo/steps/accounts';
import {
  assignLorry,
  completedOrder,
  deliveredOrder,
  deliverOrder,
  dispatchLorry,
  receiveLorry,
} from '../../demo/steps/delivery';
import { paidOrder } from '../../demo/steps/trade';
import { postgresUrl } from '../../testing/postgres';
import { race, startTwin } from '../../testing/races';
import { openStage } from '../../testing/stage';
import { expectedIrn } from './portal/json';

const TURMERIC = { commodity_id: 'turmeric', qty: '100', price: '13000', buyer_price: '14250' };
const RAJKOT = { line: 'Plot 3, Sample Estate', district: 'Rajkot', state: '24', pin: '360001' };
const ANSWER = { acknowledgement: '122710000000001', signed_qr: 'header.payload.signature' };

const fileOf = (user, { id }) => user.call('GET /orders/:id/documents', { params: { id } });
const numbersOf = async (user, order) => (await fileOf(user, order)).items.map((paper) => paper.number);
const jsonOf = async (user, { id }) =>
  JSON.parse(await user.download('GET /documents/:id/json', { params: { id } }));
const eInvoices = async (user, { id }) =>
  (await user.call('POST /orders/:id/e-invoices', { params: { id } })).items;
const waybill = (stage, { id }) =>
  stage.staff.attempt('POST /ops/shipments/:id/e-waybill', { params: { id }, body: { distance_km: '450' } });

async function openDeal(buyerDetails = {}, supplierDetails = {}, options = {}) {
  const stage = await openStage(options);
  const buyer = await openBusiness(stage, buyerDetails);
  const supplier = await openBusiness(stage, supplierDetails);
  return { stage, buyer, supplier, deal: { buyer, supplier, ...TURMERIC } };
}

test('an order in two lorries: invoice, challan, e-way bills, credit note and statement, each side seeing its own', async () => {
  const { stage, buyer, supplier, deal } = await openDeal({
    location: RAJKOT,
    legal_name: '\t"Sample" Spice Mills',
  });
  const order = await paidOrder(stage, deal);
  const [first, second] = [await assignLorry(stage, order, '60'), await assignLorry(stage, order, '40')];
  const challan = (lorry, user = buyer) =>
    user.attempt('POST /shipments/:id/challan', { params: { id: lorry.id } });
  const cancel = ({ id }) =>
    buyer.attempt('POST /documents/:id/cancel', { params: { id }, body: { reason: 'Wrong lorry' } });
  expect((await challan(second)).body.code).toBe('not_invoiced_yet');

  await dispatchLorry(supplier, first);
  const [invoice] = (await fileOf(buyer, order)).items;
  expect(invoice).toMatchObject({
    kind: 'tax_invoice',
    number: 'INV/26-27/000001',
    total: order.total_amount,
  });
  expect((await challan(first)).body.code).toBe('travels_on_invoice');
  expect((await waybill(stage, second)).body.code).toBe('challan_needed');
  expect((await challan(second, supplier)).status).toBe(404);
  expect((await cancel((await challan(second)).body)).body.status).toBe('cancelled');
  expect((await cancel(invoice)).body.code).toBe('paper_is_final');
  await dispatchLorry(supplier, second, '39');

  const bill = (await waybill(stage, first)).body;
  expect(await jsonOf(stage.staff, bill)).toMatchObject({
    docType: 'INV',
    docNo: invoice.number,
    transactionType: 3,
    toStateCode: 24,
    transDistance: '450',
    itemList: [{ quantity: 60, igstRate: 5, hsnCode: '09103020' }],
  });
  const later = (await waybill(stage, second)).body;
  expect(await jsonOf(stage.staff, later)).toMatchObject({ docType: 'CHL', docNo: 'DC/26-27/000002' });
  expect((await waybill(stage, first)).status).toBe(409);
  const number = ({ id }) =>
    stage.staff.attempt('POST /ops/documents/:id/waybill-number', {
      params: { id },
      body: { waybill_number: '2010 0000 0001', generated_on: stage.today() },
    });
  expect((await number(bill)).body).toMatchObject({ status: 'registered', portal_number: '201000000001' });
  expect((await number(later)).status).toBe(422);

  const [eInvoice] = await eInvoices(buyer, order);
  const json = await jsonOf(buyer, eInvoice);
  expect(json).toMatchObject({
    BuyerDtls: { LglNm: 'Sample Spice Mills', Pos: '24' },
    DispDtls: { Stcd: '27' },
    ValDtls: { CgstVal: 0, IgstVal: Number(order.tax_amount), TotInvVal: Number(order.total_amount) },
  });
  expect(json).not.toHaveProperty('ShipDtls');
  const record = (irn) =>
    stage.staff.attempt('POST /ops/documents/:id/irn', {
      params: { id: eInvoice.id },
      body: { ...ANSWER, irn },
    });
  expect((await record('a'.repeat(64))).body.fields).toHaveProperty('irn');
  expect((await record(expectedIrn(json.SellerDtls.Gstin, eInvoice))).body.status).toBe('registered');
  expect((await record(expectedIrn(json.SellerDtls.Gstin, eInvoice))).status).toBe(409);

  await receiveLorry(buyer, first, '60');
  await receiveLorry(buyer, second, '39');
  await buyer.call('POST /orders/:id/accept-quality', { params: { id: order.id } });
  const note = await jsonOf(buyer, (await fileOf(buyer, order)).items.at(-1));
  expect(note).toMatchObject({
    DocDtls: { Typ: 'CRN', No: 'CN/26-27/000001' },
    RefDtls: { PrecDocDtls: [{ InvNo: invoice.number }] },
    ItemList: [{ Qty: 1 }],
  });
  expect(note.ValDtls.TotInvVal).toBeGreaterThan(0);

  const sold = await fileOf(supplier, order);
  expect(sold).toMatchObject({ items: [{ kind: 'purchase_statement', total: '1351350.00' }], lorries: [] });
  const open = async (user, { id }) =>
    (await user.attempt('GET /documents/:id/pdf', { params: { id } })).status;
  expect([await open(supplier, invoice), await open(buyer, sold.items[0])]).toEqual([404, 404]);
  for (const { id } of (await fileOf(stage.staff, order)).items)
    expect(
      (await stage.staff.download('GET /documents/:id/pdf', { params: { id } })).toString('latin1', 0, 4),
    ).toBe('%PDF');
});

test('a district in Hindi blocks no dispatch, and the portal’s JSON waits for its Latin spelling', async () => {
  const { stage, buyer, deal } = await openDeal({ location: { ...RAJKOT, district: 'राजकोट' } });
  const [paper] = await eInvoices(buyer, await deliveredOrder(stage, deal));
  const params = { id: paper.id };
  expect((await buyer.attempt('GET /documents/:id/json', { params })).body.message).toContain(
    'Latin letters',
  );
  expect((await stage.staff.call('GET /ops/documents', { query: {} })).items[0].to_spell).toEqual(['राजकोट']);
  const spell = (latin) =>
    stage.staff.attempt('POST /ops/documents/:id/spellings', { params, body: { text: 'राजकोट', latin } });
  expect([(await spell('राजकोट')).status, (await spell('Rajkot')).status]).toEqual([422, 200]);
  expect((await jsonOf(buyer, paper)).BuyerDtls.Loc).toBe('Rajkot');
});

test('exempt goods, reverse charge, exports and flags', async () => {
  const { stage, buyer, supplier, deal } = await openDeal({}, { type: 'farmer', registered: false });
  const chana = await completedOrder(stage, { buyer, supplier });
  expect(await fileOf(buyer, chana)).toMatchObject({
    items: [{ number: 'BS/26-27/000001' }],
    actions: { e_invoice: { blocked: expect.stringContaining('exempt') } },
  });

  const kapas = await completedOrder(stage, {
    buyer,
    supplier,
    commodity_id: 'kapas',
    qty: '10',
    price: '8000',
  });
  expect((await fileOf(supplier, kapas)).items).toMatchObject([{ kind: 'self_invoice', total: '80000.00' }]);
  const { ValDtls } = await jsonOf(buyer, (await eInvoices(buyer, kapas))[0]);
  expect([ValDtls.CgstVal, ValDtls.SgstVal]).toEqual([kapas.tax_amount / 2, kapas.tax_amount / 2]);

  const importer = await openBusiness(stage, { country: 'AE' });
  const exported = await deliveredOrder(stage, { ...deal, buyer: importer });
  expect(await jsonOf(importer, (await eInvoices(importer, exported))[0])).toMatchObject({
    TranDtls: { SupTyp: 'EXPWOP' },
    DocDtls: { No: 'EXP/26-27/000001' },
    BuyerDtls: { Gstin: 'URP', Pos: '96', Pin: 999999 },
    ShipDtls: { Pin: 400707 },
    ExpDtls: { CntCode: 'AE' },
  });

  await stage.staff.call('PATCH /ops/settings/features', {
    body: { flags: { e_invoice: false, e_waybill: false, delivery_challan: false } },
  });
  const plain = await deliverOrder(stage, deal, await paidOrder(stage, deal), [{ qty: '50' }, { qty: '50' }]);
  const { items, lorries } = await fileOf(buyer, plain);
  expect(items).toHaveLength(1);
  const refused = [
    await buyer.attempt('POST /orders/:id/e-invoices', { params: { id: plain.id } }),
    await buyer.attempt('POST /shipments/:id/challan', { params: { id: lorries[1].id } }),
    await waybill(stage, lorries[0]),
  ];
  expect(refused.map(({ body }) => body.code)).toEqual(['feature_off', 'feature_off', 'feature_off']);
});

test('a series starts again at midnight in India on 1 April', async () => {
  const { stage, buyer, deal } = await openDeal({}, {}, { at: '2027-03-31T18:29:59Z' });
  expect(await numbersOf(buyer, await deliveredOrder(stage, deal))).toEqual(['INV/26-27/000001']);
  stage.clock.moveTo(new Date('2027-03-31T18:30:00Z'));
  expect(await numbersOf(buyer, await deliveredOrder(stage, deal))).toEqual(['INV/27-28/000001']);
});

test('the registers agree with the trial balance, which balances', async () => {
  const { stage, buyer, deal } = await openDeal();
  const order = await deliverOrder(stage, deal, await paidOrder(stage, deal), [{ qty: '100', loaded: '99' }]);
  const params = { id: order.id };
  await buyer.call('POST /orders/:id/dispute', { params, body: { reason: 'It is damp.' } });
  await stage.staff.call('POST /ops/orders/:id/resolution', {
    params,
    body: { outcome: 'allowance', allowance: '100', borne_by: 'supplier', note: 'As the lab found.' },
  });
  const query = { from: stage.today(), to: stage.today() };
  async function report(name) {
    const text = String(await stage.staff.download('GET /ops/reports/:name', { params: { name }, query }));
    const [header, ...rows] = text
      .trim()
      .split(/\r?\n/)
      .map((line) => line.split(','));
    return {
      rows,
      total: (column) =>
        rows.reduce((sum, row) => sum + Number(row.at(header.indexOf(column) - header.length)), 0),
    };
  }
  const [sales, purchases, { rows }] = [
    await report('sales'),
    await report('purchases'),
    await report('trial_balance'),
  ];
  const closing = (name) =>
    rows
      .find((row) => row[0] === name)
      .slice(-2)
      .map(Number);
  expect(sales.total('Taxable value')).toBeCloseTo(closing('Sales')[1]);
  expect(sales.total('CGST') + sales.total('SGST')).toBeCloseTo(closing('GST output')[1]);
  expect(purchases.total('Taxable value')).toBe(99 * 12_900);
  expect(closing('Purchases')[0]).toBe(99 * 12_900);
  expect(purchases.total('Total')).toBeCloseTo(Number((await fileOf(deal.supplier, order)).items[0].total));
  expect(closing('Total')[0]).toBe(closing('Total')[1]);
  const backwards = { params: { name: 'sales' }, query: { ...query, to: '2020-01-01' } };
  expect((await stage.staff.attempt('GET /ops/reports/:name', backwards)).status).toBe(422);
});

test.runIf(postgresUrl)('numbers stay gapless when two servers issue at once', async () => {
  const { stage, buyer, supplier, deal } = await openDeal();
  const twin = await startTwin(stage);
  await deliveredOrder(stage, deal);
  const lorries = [];
  for (let count = 0; count < 4; count++)
    lorries.push(await assignLorry(stage, await paidOrder(stage, deal), '100'));
  const series = stage.db.select().from(documentSeries).where(eq(documentSeries.series, 'INV')).for('update');
  await race(
    stage,
    series,
    lorries.map((lorry, place) => () => dispatchLorry(place % 2 ? twin.as(supplier) : supplier, lorry)),
  );
  const { items } = await buyer.call('GET /documents', { query: {} });
  expect(items.map((paper) => paper.number)).toEqual(
    [5, 4, 3, 2, 1].map((serial) => `INV/26-27/00000${serial}`),
  );
});
