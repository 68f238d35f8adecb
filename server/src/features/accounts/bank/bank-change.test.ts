import { expect, test } from 'vitest';
import { businesses } from '../../../base/tables/accounts';
import { openBusiness } from '../../../demo/steps/accounts';
import { openStage } from '../../../testing/stage';
import { openWheatSale } from '../../../testing/wheat-sale';

const NEW_ACCOUNT = { bank_ifsc: 'ZZZZ0004410', bank_account: '60210004417730' };

async function askForChange(stage, user) {
  await user.call('POST /business/bank-change/code');
  return user.call('POST /business/bank-change', {
    body: { ...NEW_ACCOUNT, code: stage.sms.lastCode(user.phone) },
  });
}

const stored = async (stage) => (await stage.db.select().from(businesses).orderBy(businesses.number))[0];

test('only a fresh code of its own purpose changes an account, and a wrong one does not sign the user out', async () => {
  const stage = await openStage();
  const user = await openBusiness(stage, { bank_ifsc: 'ZZZZ0000002', bank_account: '111122223333' });
  const ask = (code, account = NEW_ACCOUNT) =>
    user.attempt('POST /business/bank-change', { body: { ...account, code } });

  await stage.stranger.call('POST /auth/request-code', { body: { phone: user.phone } });
  expect(await ask(stage.sms.lastCode(user.phone))).toMatchObject({
    status: 422,
    body: { fields: { code: expect.stringContaining('not right') } },
  });

  await user.call('POST /business/bank-change/code');
  await stage.advance(0.1);
  expect((await ask(stage.sms.lastCode(user.phone))).body.fields.code).toContain('no longer');

  await user.call('POST /business/bank-change/code');
  const code = stage.sms.lastCode(user.phone);
  expect(
    (await ask(code, { bank_ifsc: 'ZZZZ0000002', bank_account: '111122223333' })).body.fields,
  ).toHaveProperty('bank_account');
  expect((await stored(stage)).bank_change_requested_at).toBeNull();
  expect((await ask(code)).status).toBe(200);
  expect((await ask(code)).body.code).toBe('bank_change_waiting');
});

test('the old account stands, with payouts held, until finance staff approve the new one', async () => {
  const stage = await openStage();
  const user = await openBusiness(stage, { bank_account: '111122223333' });
  const twin = await openBusiness(stage, NEW_ACCOUNT);
  const params = { id: (await askForChange(stage, user)).id };
  expect(await stored(stage)).toMatchObject({
    bank_account_last4: '3333',
    bank_change_requested_at: expect.any(Date),
  });
  expect(await stage.staff.call('GET /ops/queues')).toMatchObject({ bank_changes: 1 });
  const file = await stage.staff.call('GET /ops/bank-changes/:id', { params });
  expect(file.related).toMatchObject([{ id: twin.id, shares_account: true }]);
  expect(JSON.stringify(file)).not.toContain(NEW_ACCOUNT.bank_account);

  expect((await user.attempt('POST /ops/bank-changes/:id/approve', { params, body: {} })).status).toBe(404);
  await stage.staff.call('POST /ops/bank-changes/:id/approve', { params, body: {} });
  const business = await stored(stage);
  expect(business).toMatchObject({
    bank_ifsc: 'ZZZZ0004410',
    bank_change_requested_at: null,
    bank_changed_at: stage.clock.now(),
  });
  expect(stage.services.vault.unseal(business.bank_account_sealed)).toBe(NEW_ACCOUNT.bank_account);
  expect(
    (
      await stage.secondStaff.attempt('POST /ops/bank-changes/:id/reject', {
        params,
        body: { reason: 'Too late' },
      })
    ).status,
  ).toBe(409);
});

test('a refused or withdrawn change ends the hold and keeps the old account', async () => {
  const stage = await openStage();
  const user = await openBusiness(stage, { bank_account: '111122223333' });
  const refused = await askForChange(stage, user);
  await stage.staff.call('POST /ops/bank-changes/:id/reject', {
    params: { id: refused.id },
    body: { reason: 'Another name' },
  });
  expect((await user.call('GET /business')).bank_change).toMatchObject({
    status: 'rejected',
    rejection_reason: 'Another name',
  });

  const withdrawn = await askForChange(stage, user);
  await user.call('DELETE /business/bank-change');
  expect(
    (
      await stage.staff.attempt('POST /ops/bank-changes/:id/approve', {
        params: { id: withdrawn.id },
        body: {},
      })
    ).status,
  ).toBe(409);
  expect((await stage.staff.call('GET /ops/bank-changes')).items).toEqual([]);
  expect(await stored(stage)).toMatchObject({
    bank_account_last4: '3333',
    bank_change_requested_at: null,
    bank_changed_at: null,
  });
});

test('a payout that is already in a bank file keeps the account that it was sent to', async () => {
  const { stage, supplier, sell, atDesk } = await openWheatSale({ bankTransfers: true });
  const sale = await sell();
  await sale.takeEarly();
  await stage.staff.call('POST /ops/bank-files');
  const params = { id: (await askForChange(stage, supplier)).id };
  const approve = () => stage.staff.attempt('POST /ops/bank-changes/:id/approve', { params, body: {} });
  expect((await approve()).body.code).toBe('payout_with_bank');

  const [{ id }] = await atDesk('exported');
  await stage.staff.call('POST /ops/transfers/:id/confirm', {
    params: { id },
    body: { value_date: stage.today(), utr: 'ZZZZN27006000001' },
  });
  expect((await approve()).status).toBe(200);
  expect((await sale.read()).payouts).toMatchObject([{ bank_account_last4: '6789' }]);
});
