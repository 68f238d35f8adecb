import { expect, test } from 'vitest';
import { openLotOfChana } from '../../../testing/lot-of-chana';

const HEADINGS = 'Commodity,Grade,Quantity,Price\n';
const importing = (supplier, bytes, query = {}, headers = {}) =>
  supplier.attempt('POST /lots/import', { file: { name: 'lots.csv', bytes }, query, headers });

test('a preview warns and lists nothing, bad rows are skipped only when asked, and a repeat lists once', async () => {
  const { supplier, market } = await openLotOfChana();
  const sheet = `${HEADINGS}chana,A,200,5900\nwheat,B,40,25\nwheat,A,4,2500`;

  expect((await importing(supplier, sheet, { dry_run: true })).body).toMatchObject({
    items: [
      { row: 2, on_sale: true, far_off: null },
      { row: 3, on_sale: false, far_off: 'low' },
    ],
    errors: [{ row: 4, message: expect.stringContaining('10 quintals') }],
  });
  expect(await importing(supplier, sheet)).toMatchObject({
    status: 422,
    body: { code: 'import_has_errors' },
  });
  expect(await market()).toHaveLength(1);

  const confirm = async () =>
    (await importing(supplier, sheet, { skip_errors: true }, { 'idempotency-key': 'harvest' })).body;
  expect(await confirm()).toEqual(await confirm());
  expect(await market()).toHaveLength(3);
});

test.each(['en', 'hi'])('the template in %s imports once it is filled in', async (language) => {
  const { supplier } = await openLotOfChana();
  const template = await supplier.download('GET /lots/import/template', {
    headers: { 'accept-language': language },
  });
  const row = 'गेहूँ,B,४०,"₹ 2,500",=1+1,Mandi Road,Sehore,Madhya Pradesh,466001';
  const { items } = (await importing(supplier, `${template.toString().trimEnd()}\n${row}`)).body;
  expect(await supplier.call('GET /lots/:id', { params: { id: items[0].id } })).toMatchObject({
    commodity_id: 'wheat',
    qty_available: '40.00',
    ask_price: '2500.00',
    variety: '=1+1',
    location: { district: 'Sehore', state: '23' },
  });
});

test('2,000 rows are listed, and 2,001 are refused whole', async () => {
  const { supplier } = await openLotOfChana();
  const rows = (count) => HEADINGS + 'wheat,A,10,2500\n'.repeat(count);
  expect((await importing(supplier, rows(2001))).body.code).toBe('import_too_many');
  expect((await importing(supplier, rows(2000))).status).toBe(200);
  expect((await supplier.call('GET /supplier-overview')).live_lots).toBe(2001);
});
