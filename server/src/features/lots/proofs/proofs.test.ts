import { MAX_PROOFS } from '@agri/core/rules/lots';
import { expect, test } from 'vitest';
import { uploadPaper, uploadPhoto } from '../../../demo/steps/files';
import { proveLot } from '../../../demo/steps/lots';
import { openLotOfChana } from '../../../testing/lot-of-chana';

async function labReport(stage, user) {
  const file_path = await uploadPaper(user, 'Lab report');
  return { type: 'lab_report', file_path, tested_on: stage.today(), params: { moisture_pct: '11.2' } };
}

test('buyers see a proof only once it is approved, and a rejected one is replaced', async () => {
  const { stage, supplier, buyer, params, seenBy } = await openLotOfChana();
  const report = await labReport(stage, supplier);
  const first = await supplier.call('POST /lots/:id/proofs', { params, body: report });
  const queue = async () => (await stage.staff.call('GET /ops/proofs')).items;
  expect(await queue()).toMatchObject([
    { id: first.id, params: { moisture_pct: '11.20' }, checked_before: false },
  ]);
  expect(await seenBy(buyer)).toMatchObject({ proof_count: 0, proofs: [] });

  const approve = ({ id }, user = stage.staff) =>
    user.attempt('POST /ops/proofs/:id/approve', { params: { id } });
  expect((await approve(first, supplier)).status).toBe(404);
  const reason = 'The report says 12.1%.';
  await stage.staff.call('POST /ops/proofs/:id/reject', { params: { id: first.id }, body: { reason } });
  expect((await approve(first, stage.secondStaff)).status).toBe(409);
  expect((await seenBy()).proofs).toMatchObject([{ status: 'rejected', rejection_reason: reason }]);
  const toReplace = async () =>
    (await supplier.call('GET /my-lots', { query: { status: 'proofs_to_replace' } })).items;
  expect(await toReplace()).toHaveLength(1);

  const body = { ...report, params: { moisture_pct: '१२.१' }, replaces: first.id };
  await approve(await supplier.call('POST /lots/:id/proofs', { params, body }));
  expect([await toReplace(), await queue()]).toEqual([[], []]);
  expect(await seenBy(buyer)).toMatchObject({
    proof_count: 1,
    proofs: [{ params: { moisture_pct: '12.10' }, old: false }],
  });
  await stage.advance(31 * 24);
  expect((await seenBy(buyer)).proofs[0].old).toBe(true);
});

test('a bad proof is refused beside its field, and adds nothing', async () => {
  const { stage, supplier, buyer, params, seenBy, edit } = await openLotOfChana();
  const report = await labReport(stage, supplier);
  for (const [field, change] of [
    ['tested_on', { tested_on: undefined }],
    ['tested_on', { tested_on: '2099-01-01' }],
    ['params', { params: {} }],
    ['params.curcumin_pct', { params: { curcumin_pct: '3' } }],
    ['params.moisture_pct', { params: { moisture_pct: '101' } }],
    ['file_path', { type: 'photo' }],
    ['file_path', { file_path: await uploadPaper(buyer, 'Someone else’s') }],
  ]) {
    const { status, body } = await supplier.attempt('POST /lots/:id/proofs', {
      params,
      body: { ...report, ...change },
    });
    expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
  }
  expect((await seenBy()).proofs).toEqual([]);

  const photo = { type: 'photo', file_path: await uploadPhoto(supplier) };
  expect((await edit({ proofs: Array(MAX_PROOFS).fill(photo) })).status).toBe(200);
  expect((await edit({ proofs: [photo] })).body.code).toBe('lot_has_enough_proofs');
});

test('proofs are checked again when the goods change or outgrow the test, and an order keeps its copy', async () => {
  const { stage, supplier, buyer, lot, seenBy, edit, sell } = await openLotOfChana();
  await proveLot(stage, supplier, lot);
  const order = await sell('50');
  async function approvedAfter(change) {
    const { proof_count } = (await edit({ ...change, version: (await seenBy()).version })).body;
    for (const { id, checked_before } of (await stage.staff.call('GET /ops/proofs')).items) {
      expect(checked_before).toBe(true);
      await stage.staff.call('POST /ops/proofs/:id/approve', { params: { id } });
    }
    return proof_count;
  }

  expect(
    await approvedAfter({ ask_price: '6000', variety: 'JG 11', grade: 'A', location: lot.location }),
  ).toBe(2);
  expect(await approvedAfter({ qty_available: '100' })).toBe(2);
  expect(await approvedAfter({ qty_available: '150' })).toBe(2);
  expect(await approvedAfter({ qty_available: '150.01' })).toBe(0);
  expect(await approvedAfter({ grade: 'B' })).toBe(0);
  expect(await approvedAfter({ location: { ...lot.location, district: 'Akola' } })).toBe(0);

  for (const { id } of (await seenBy()).proofs) await supplier.call('DELETE /proofs/:id', { params: { id } });
  expect((await seenBy(buyer)).proof_count).toBe(0);
  const kept = await buyer.call('GET /orders/:id', { params: { id: order.id } });
  expect([kept.grade, kept.proofs.length]).toEqual(['A', 2]);
});
