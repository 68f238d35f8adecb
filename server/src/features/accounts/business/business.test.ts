import { expect, test } from 'vitest';
import { businesses } from '../../../base/tables/accounts';
import { openBusiness, sampleSubmission } from '../../../demo/steps/accounts';
import { uploadPaper } from '../../../demo/steps/files';
import { postgresUrl } from '../../../testing/postgres';
import { listLot } from '../../../demo/steps/lots';
import { openStage } from '../../../testing/stage';

const decide = (staff, decision, id, body = {}) =>
  staff.attempt(`POST /ops/businesses/:id/${decision}`, { params: { id }, body });

test('bad details are refused beside their fields, and nothing is stored', async () => {
  const stage = await openStage();
  const user = await stage.signIn('+919876500001');
  const other = await openBusiness(stage);
  const { gstin, pan } = await other.call('GET /business');
  const faults = [
    [{ pan: 'ZZZCN0002B', gstin: '27ZZZCK0001A1ZU' }, 'gstin', 'does not contain the PAN'],
    [{ gstin: undefined }, 'gstin', 'Fill this in'],
    [{ gstin, pan }, 'gstin', 'Another business has this GSTIN'],
    [{ no_gstin: true }, 'roles', 'A buyer needs a GSTIN'],
    [{ roles: [] }, 'roles', 'Choose at least one'],
    [{ state: undefined }, 'state', 'Fill this in'],
    [{ legal_name: '\u0000 ' }, 'legal_name', 'Fill this in'],
    [{ commodity_ids: ['saffron'] }, 'commodity_ids', 'Choose one of the options'],
    [{ bank_ifsc: undefined, bank_account: undefined }, 'bank_account', 'Fill this in'],
    [{ bank_ifsc: 'ZZZZ1001234' }, 'bank_ifsc', 'An IFSC has'],
    [{ documents: [await uploadPaper(other, 'Not mine')] }, 'documents', 'Upload this file again'],
    [{ country: 'AE', roles: ['buyer'] }, 'country', 'its own country’s phone'],
  ];
  for (const [changes, field, words] of faults) {
    const { status, body } = await user.attempt('POST /businesses', {
      body: { ...sampleSubmission(), ...changes },
    });
    expect([status, body.fields]).toEqual([422, { [field]: expect.stringContaining(words) }]);
  }
  expect((await user.call('GET /me')).business).toBeNull();
  expect(await stage.db.$count(businesses)).toBe(1);
  expect((await other.attempt('POST /businesses', { body: sampleSubmission() })).body.code).toBe(
    'business_exists',
  );
  expect((await stage.staff.attempt('POST /businesses', { body: sampleSubmission() })).status).toBe(409);
});

test('a farmer declares that it has no GSTIN, and an overseas buyer gives a tax ID instead', async () => {
  const stage = await openStage();
  const farmer = await openBusiness(stage, { registered: false, bank_account: '000123456789' });
  const profile = await farmer.call('GET /business');
  expect(profile).toMatchObject({ gstin: null, tax_id: null, bank_account_last4: '6789' });
  const [stored] = await stage.db.select().from(businesses);
  expect(JSON.stringify([profile, stored])).not.toContain('000123456789');
  expect(stage.services.vault.unseal(stored.bank_account_sealed)).toBe('000123456789');

  const overseas = await openBusiness(stage, { country: 'AE', tax_id: '100 2345 678' });
  expect(await overseas.call('GET /business', { headers: { 'accept-language': 'hi' } })).toMatchObject({
    country_name: 'संयुक्त अरब अमीरात',
    tax_id: '1002345678',
    pan: null,
    gstin: null,
    state: null,
    bank_ifsc: null,
  });
  expect((await overseas.attempt('POST /business/bank-change/code')).body.code).toBe('no_bank_account');
  expect((await stage.stranger.call('GET /countries')).items).toContainEqual({ code: 'NP', name: 'Nepal' });
});

test('a rejected business reads why, corrects it and is verified; each decision is made once', async () => {
  const stage = await openStage();
  const body = sampleSubmission();
  const user = await openBusiness(stage, { ...body, verified: false });
  expect(await stage.staff.call('GET /ops/queues')).toMatchObject({ verification: 1 });
  expect((await decide(user, 'verify', user.id)).status).toBe(404);
  const file = await stage.staff.call('GET /ops/businesses/:id', { params: { id: user.id } });
  expect(file.documents).toMatchObject([{ kind: 'pdf' }]);

  expect((await decide(stage.staff, 'reject', user.id)).status).toBe(422);
  await decide(stage.staff, 'reject', user.id, { reason: 'The name differs from the PAN card' });
  expect((await decide(stage.secondStaff, 'verify', user.id)).status).toBe(409);
  expect((await user.call('GET /me')).business).toMatchObject({
    status: 'rejected',
    rejection_reason: 'The name differs from the PAN card',
  });

  await stage.advance(1);
  const corrected = { ...body, legal_name: 'Right Name', bank_account: '111122223333' };
  expect(await user.call('PUT /business', { body: corrected })).toMatchObject({
    status: 'pending_verification',
    rejection_reason: null,
    bank_account_last4: '3333',
    documents: [{ kind: 'pdf' }],
  });
  const stale = await decide(stage.staff, 'verify', user.id, { submitted_at: file.submitted_at });
  expect(stale.body.code).toBe('details_changed');
  const [{ submitted_at }] = (await stage.staff.call('GET /ops/verifications')).items;
  expect((await decide(stage.staff, 'verify', user.id, { submitted_at })).body.status).toBe('verified');
  expect((await decide(stage.staff, 'reject', user.id, { reason: 'Too late' })).status).toBe(409);
});

test('a new name or address is verified again, but new roles are not', async () => {
  const stage = await openStage();
  const submission = sampleSubmission({ roles: ['buyer'] });
  const user = await openBusiness(stage, submission);
  const { verified_at } = await user.call('GET /business');
  const body = { ...submission, bank_ifsc: undefined, bank_account: undefined };

  const selling = await user.call('PUT /business', { body: { ...body, roles: ['buyer', 'supplier'] } });
  expect(selling).toMatchObject({ status: 'verified', roles: ['buyer', 'supplier'] });
  const withAccount = await user.attempt('PUT /business', {
    body: { ...submission, bank_account: '999999999' },
  });
  expect(withAccount.body.fields).toHaveProperty('bank_account');

  await stage.advance(48);
  for (const change of [
    { legal_name: 'New Name' },
    { address_line: 'Another godown' },
    { district: 'Nanded' },
    { pin: '431601' },
  ]) {
    Object.assign(body, change);
    expect((await user.call('PUT /business', { body })).status).toBe('pending_verification');
    expect((await decide(stage.staff, 'verify', user.id)).body).toMatchObject({
      status: 'verified',
      verified_at,
    });
  }
});

test('a role stays while it has live lots or active orders', async () => {
  const stage = await openStage();
  const [buying, selling] = [sampleSubmission(), sampleSubmission()];
  const [buyer, supplier] = [await openBusiness(stage, buying), await openBusiness(stage, selling)];
  const keepOnly = (user, submission, role) =>
    user.attempt('PUT /business', {
      body: { ...submission, roles: [role], bank_ifsc: undefined, bank_account: undefined },
    });

  const { id } = await listLot(supplier);
  expect((await keepOnly(supplier, selling, 'buyer')).body.message).toContain('stop selling');
  await buyer.call('POST /orders', { body: { lot_id: id, qty: '10' } });
  expect((await keepOnly(buyer, buying, 'supplier')).body.message).toContain('stop buying');

  await supplier.call('DELETE /lots/:id', { params: { id } });
  expect((await keepOnly(supplier, selling, 'buyer')).body.roles).toEqual(['buyer']);
  expect((await keepOnly(buyer, buying, 'supplier')).body.roles).toEqual(['supplier']);
});

test('staff are shown a shared PAN or account, and a refused claim does not hold a GSTIN', async () => {
  const stage = await openStage();
  const body = sampleSubmission({ bank_ifsc: 'ZZZZ0000009', bank_account: '123456789' });
  const pretender = await openBusiness(stage, { ...body, verified: false });
  await decide(stage.staff, 'reject', pretender.id, { reason: 'Not the holder' });
  const holder = await openBusiness(stage, { ...body, bank_account: '987654321' });
  const lodger = await openBusiness(stage, { bank_ifsc: 'ZZZZ0000777', bank_account: '000123456789' });

  const { related } = await stage.staff.call('GET /ops/businesses/:id', { params: { id: pretender.id } });
  expect(related).toHaveLength(2);
  expect(related).toContainEqual(
    expect.objectContaining({ id: holder.id, shares_pan: true, shares_account: false }),
  );
  expect(related).toContainEqual(
    expect.objectContaining({ id: lodger.id, shares_pan: false, shares_account: true }),
  );
  expect((await pretender.attempt('PUT /business', { body })).body.fields).toHaveProperty('gstin');
});

test('a lost phone is replaced: every sign-in ends, and borrowing pauses for seven days', async () => {
  const stage = await openStage();
  const owner = await openBusiness(stage);
  const neighbour = await openBusiness(stage);
  const onNewPhone = await stage.signIn('+919876500002');
  const change = (phone) => decide(stage.staff, 'phone', owner.id, { phone, reason: 'Saw the PAN card' });

  expect((await change(neighbour.phone)).status).toBe(422);
  expect((await change(stage.secondStaff.phone)).status).toBe(422);
  expect((await change('98765 00002')).body).toMatchObject({
    phone: '+919876500002',
    borrowing_paused_until: '2027-01-13T05:30:00.000Z',
  });
  expect((await owner.attempt('GET /me')).status).toBe(401);
  expect((await onNewPhone.attempt('GET /me')).status).toBe(401);
  expect((await (await stage.signIn('+919876500002')).call('GET /me')).business.id).toBe(owner.id);
  expect((await (await stage.signIn(owner.phone)).call('GET /me')).business).toBeNull();
});

test.runIf(postgresUrl)('one user submitting twice at once gets one business', async () => {
  const stage = await openStage();
  const user = await stage.signIn('+919876500003');
  const replies = await Promise.all(
    [1, 2, 3].map(() => user.attempt('POST /businesses', { body: sampleSubmission() })),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  expect(await stage.db.$count(businesses)).toBe(1);
});
