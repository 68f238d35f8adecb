import { expect, test } from 'vitest';
import { openBusiness } from '../../../demo/steps/accounts';
import { postgresUrl } from '../../../testing/postgres';
import { openStage } from '../../../testing/stage';

const paramsOf = async (client) => ({ id: (await client.call('GET /me')).user.id });

test('scopes open only their own routes, and removal ends the sign-in', async () => {
  const stage = await openStage();
  const add = (phone) => stage.staff.attempt('POST /ops/staff', { body: { phone, scopes: ['ops'] } });
  expect((await add((await openBusiness(stage)).phone)).status).toBe(422);
  expect((await add(stage.secondStaff.phone)).status).toBe(422);

  const params = { id: (await add('9876500010')).body.id };
  const clerk = await stage.signIn('+919876500010');
  const statuses = async () => [
    (await clerk.attempt('GET /ops/verifications')).status,
    (await clerk.attempt('GET /ops/bank-changes')).status,
    (await clerk.attempt('GET /ops/staff')).status,
  ];
  expect(await statuses()).toEqual([200, 404, 404]);
  await stage.staff.call('PATCH /ops/staff/:id', { params, body: { scopes: ['finance'] } });
  expect(await statuses()).toEqual([404, 200, 404]);
  await stage.staff.call('DELETE /ops/staff/:id', { params });
  expect(await statuses()).toEqual([401, 401, 401]);
  expect((await stage.staff.call('GET /ops/staff')).items).toHaveLength(2);
});

test('the last administrator can be neither removed nor demoted', async () => {
  const { staff, secondStaff } = await openStage();
  await staff.call('DELETE /ops/staff/:id', { params: await paramsOf(secondStaff) });
  const params = await paramsOf(staff);
  expect((await staff.attempt('DELETE /ops/staff/:id', { params })).body.code).toBe('last_administrator');
  expect((await staff.attempt('PATCH /ops/staff/:id', { params, body: { scopes: ['ops'] } })).body.code).toBe(
    'last_administrator',
  );
});

test.runIf(postgresUrl)('two administrators who step down at once leave one', async () => {
  const { staff, secondStaff } = await openStage();
  const replies = await Promise.all(
    [staff, secondStaff].map(async (admin) =>
      admin.attempt('PATCH /ops/staff/:id', { params: await paramsOf(admin), body: { scopes: ['ops'] } }),
    ),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
});
