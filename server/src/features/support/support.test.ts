import { expect, test } from 'vitest';
import { openBusiness } from '../../demo/steps/accounts';
import { openStage } from '../../testing/stage';

async function chatting() {
  const stage = await openStage();
  const user = await openBusiness(stage);
  return { stage, user, ask: (text, headers = {}) => user.call('POST /chat', { body: { text }, headers }) };
}

test('the bot finds the longest whole name of a commodity, in any of its spellings', async () => {
  const { ask } = await chatting();
  const codes = [
    ['What is the HSN code for turmeric?', 'Turmeric (dried) is 09103020'],
    ['hsn of fresh turmeric', 'Turmeric (fresh) is 09103010'],
    ['haldi ka HSN code kya hai', '09103020'],
    ['कच्ची हल्दी का एचएसएन', '09103010'],
    ['GST on chana dal', 'Chana dal (split) is 07132020'],
    ['HSN for tur', 'Pigeon pea (tur) is 07136000'],
    ['wheat bran hsn', '23023000'],
    ['गेहूं', '10019910'],
    ['and उडद?', '07133110'],
  ];
  for (const [question, answer] of codes)
    expect(await ask(question)).toMatchObject({
      sender: 'bot',
      topic: 'hsn',
      text: expect.stringContaining(answer),
    });
  expect((await ask('HSN turmeric', { 'accept-language': 'hi' })).text).toMatch(/^हल्दी .*09103020.*5%/);
});

test('the bot answers its topics, and offers a ticket after two misses in a row', async () => {
  const { ask } = await chatting();
  const topics = [
    ['Payments', 'payments'],
    ['mera paisa kab aayega', 'payments'],
    ['भुगतान', 'payments'],
    ['E-invoice', 'einvoice'],
    ['ई-इनवॉइस', 'einvoice'],
    ['e way bill kaise banega', 'einvoice'],
    ['HSN codes', 'hsn'],
  ];
  for (const [question, topic] of topics) expect((await ask(question)).topic).toBe(topic);
  expect(await ask('hsn for saffron')).toMatchObject({ offers_ticket: true });

  expect((await ask('can I get early payment')).text).toContain('12%');
  expect(await ask('the repayable wheat is damp')).toMatchObject({ topic: 'other', offers_ticket: false });
  expect(await ask('hello?')).toMatchObject({ topic: 'other', offers_ticket: true });
});

test('staff answer a ticket in the same thread, and resolve it once', async () => {
  const { stage, user, ask } = await chatting();
  const raise = () => user.attempt('POST /tickets', { body: { subject: 'My lorry has not come.' } });
  const params = { id: (await raise()).body.id };
  expect((await raise()).body.code).toBe('ticket_already_open');
  const waiting = async () => (await stage.staff.call('GET /ops/queues')).tickets;
  expect(await waiting()).toBe(1);

  await stage.staff.call('POST /ops/tickets/:id/replies', { params, body: { text: 'It arrives at 4 pm.' } });
  expect(await waiting()).toBe(0);
  expect((await user.call('GET /chat')).items[0]).toMatchObject({
    sender: 'agent',
    text: 'It arrives at 4 pm.',
  });
  expect((await (await openBusiness(stage)).call('GET /chat')).items).toEqual([]);
  expect(await ask('Still not here')).toMatchObject({
    offers_ticket: false,
    text: expect.stringContaining('T-101'),
  });
  expect(await waiting()).toBe(1);

  await stage.staff.call('POST /ops/tickets/:id/resolve', { params });
  expect((await stage.secondStaff.attempt('POST /ops/tickets/:id/resolve', { params })).status).toBe(409);
  expect((await raise()).status).toBe(200);
});
