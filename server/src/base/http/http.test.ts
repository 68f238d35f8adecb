import { contract } from '@agri/core/contract/index';
import { DAY } from '@agri/core/rules/dates';
import { expect, test } from 'vitest';
import { ROUTES } from '../../assemble';
import { openBusiness } from '../../demo/steps/accounts';
import { openStage } from '../../testing/stage';
import { lots } from '../tables/lots';

const lot = { commodity_id: 'chana', grade: 'A', qty_available: '200', ask_price: '5900' };

test('every call of the contract is served once, and described', async () => {
  const served = ROUTES.map(({ call }) => call);
  expect(served.toSorted()).toEqual(
    Object.keys(contract)
      .filter((call) => !call.includes(' /demo/'))
      .sort(),
  );
  const { paths } = (await (await openStage()).server.inject('/openapi.json')).json();
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(served.length);
  expect(paths['/lots'].post.requestBody.content['application/json'].schema.required).toContain('ask_price');
});

test('a repeated write gets the first answer for a day, and a refusal does not use up its key', async () => {
  const stage = await openStage();
  const [supplier, other] = [await openBusiness(stage), await openBusiness(stage)];
  const list = (body, user = supplier) =>
    user.attempt('POST /lots', { body, headers: { 'idempotency-key': 'one' } });

  expect((await list({ ...lot, commodity_id: 'gold' })).status).toBe(422);
  const [first, ...repeats] = await Promise.all([list(lot), list(lot), list(lot)]);
  expect(repeats.map(({ body }) => body)).toEqual([first.body, first.body]);
  expect(await list({ ...lot, grade: 'B' })).toMatchObject({ status: 422, body: { code: 'key_reused' } });
  expect(await stage.db.$count(lots)).toBe(1);

  expect((await list(lot, other)).body.id).not.toBe(first.body.id);
  stage.clock.moveTo(new Date(stage.clock.now().getTime() + DAY + 1));
  await stage.runJobs();
  expect((await list(lot)).body.id).not.toBe(first.body.id);
});

test('a request that cannot be read gets a refusal in the user’s language', async () => {
  const stage = await openStage();
  const supplier = await openBusiness(stage);
  await supplier.call('PATCH /me', { body: { language: 'hi' } });
  const send = async (method, url, body?, type = 'application/json') => {
    const reply = await stage.server.inject({
      method,
      url,
      body,
      headers: { authorization: `Bearer ${supplier.token}`, 'content-type': type },
    });
    return [reply.statusCode, reply.json().code, /[ऀ-ॿ]/.test(reply.json().message)];
  };
  expect(await send('POST', '/lots', '{"grade":')).toEqual([422, 'unreadable_request', true]);
  expect(await send('POST', '/lots', '[]')).toEqual([422, 'unreadable_request', true]);
  expect(await send('POST', '/lots', '<lot/>', 'text/xml')).toEqual([422, 'unreadable_request', true]);
  expect(await send('POST', '/lots', '')).toEqual([422, 'invalid', true]);
  expect(await send('POST', '/lots', JSON.stringify({ ...lot, variety: 'x'.repeat(2 ** 20) }))).toEqual([
    413,
    'too_large',
    true,
  ]);
  expect(await send('GET', '/lots?cursor=nonsense')).toEqual([422, 'invalid', true]);
  expect(await send('GET', '/lots/not-an-id')).toEqual([404, 'not_found', true]);
  expect(await send('GET', '/ops/queues')).toEqual([404, 'not_found', true]);
});
