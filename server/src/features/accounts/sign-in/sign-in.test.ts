import { expect, test } from 'vitest';
import { sessions, smsCodes } from '../../../base/tables/accounts';
import { clientOf, injectInto } from '../../../demo/client';
import { openStage } from '../../../testing/stage';

const phone = '+919876543210';

async function signingIn() {
  const stage = await openStage();
  const ask = (typed = phone, headers = {}) =>
    stage.stranger.attempt('POST /auth/request-code', { body: { phone: typed }, headers });
  const verify = (code = stage.sms.lastCode(phone)) =>
    stage.stranger.attempt('POST /auth/verify', { body: { phone, code } });
  const wrongCode = () => (stage.sms.lastCode(phone) === '000000' ? '000001' : '000000');
  return { stage, ask, verify, wrongCode };
}

test('the right code signs a new user in once, and signing out revokes the token', async () => {
  const { stage, ask, verify } = await signingIn();
  await ask('९८७६५ ४३२१०', { 'accept-language': 'hi-IN' });
  const code = stage.sms.lastCode(phone);
  expect(stage.sms.sent[0].text).toContain(`${code} आपका`);
  expect(JSON.stringify(await stage.db.select().from(smsCodes))).not.toMatch(
    new RegExp(`${code}|9876543210`),
  );

  const { body } = await verify();
  expect(body).toMatchObject({ isNew: true, user: { phone, staff: false } });
  expect(JSON.stringify(await stage.db.select().from(sessions))).not.toContain(body.token);
  expect((await verify()).status).toBe(401);

  const user = clientOf(injectInto(stage.server), body.token);
  expect(await user.call('GET /me')).toMatchObject({ business: null, now: '2027-01-06T05:30:00.000Z' });
  await user.call('POST /auth/sign-out');
  expect((await user.attempt('GET /me')).status).toBe(401);
});

test('a code takes five tries, even when they arrive together', async () => {
  const { ask, verify, wrongCode } = await signingIn();
  await ask();
  const replies = await Promise.all(Array.from({ length: 8 }, () => verify(wrongCode())));
  expect(replies.filter(({ body }) => body.message.includes('not right'))).toHaveLength(5);
  expect(await verify()).toMatchObject({
    status: 401,
    body: { message: expect.stringContaining('new one') },
  });
});

test('a code lasts five minutes, and a newer one replaces it', async () => {
  const { stage, ask, verify } = await signingIn();
  await ask();
  await stage.advance(5 / 60);
  expect((await verify()).status).toBe(401);
  await ask();
  await stage.advance(4 / 60);
  expect((await verify()).status).toBe(200);
});

test('a phone gets five unused codes an hour, and an address three hundred', async () => {
  const { stage, ask } = await signingIn();
  for (let sent = 0; sent < 5; sent++) expect((await ask()).status).toBe(200);
  expect((await ask()).status).toBe(429);
  for (let other = 0; other < 295; other++) expect((await ask(String(9100000000 + other))).status).toBe(200);
  expect((await ask('9200000000')).status).toBe(429);
  await stage.advance(1);
  expect((await ask()).status).toBe(200);
});

test('a bad number is refused beside its field, in the language asked for', async () => {
  const { ask } = await signingIn();
  expect(await ask('5876543210', { 'accept-language': 'hi' })).toMatchObject({
    status: 422,
    body: { code: 'invalid', fields: { phone: expect.stringContaining('मोबाइल नंबर') } },
  });
});
