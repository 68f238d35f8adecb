import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { inspect } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { gatewaySmsSender } from './sms-gateway';

const SMS = { phone: '+919876500001', text: 'कोड 482713', code: '482713' };

/** A gateway that gives each answer in turn, where `silence` is none at all. */
async function gatewayAnswering(answers, timeout?) {
  const received = [];
  const server = createServer(async (request, response) => {
    received.push({ headers: request.headers, body: await json(request) });
    const status = answers.shift();
    if (status !== 'silence') response.writeHead(status).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  const url = `http://127.0.0.1:${server.address().port}/send`;
  return { received, sender: gatewaySmsSender({ url, token: 'gateway-secret' }, timeout) };
}

test('posts the message with the token, and repeats it under the same id until it is taken', async () => {
  const { sender, received } = await gatewayAnswering([503, 202]);
  await sender.send(SMS);
  expect(received).toHaveLength(2);
  const [{ body, headers }, repeat] = received;
  expect(body).toEqual({ id: headers['idempotency-key'], to: SMS.phone, text: SMS.text, code: '482713' });
  expect(headers.authorization).toBe('Bearer gateway-secret');
  expect(repeat.body).toEqual(body);
});

test('a refusal is not repeated, and its error holds no secret', async () => {
  const { sender, received } = await gatewayAnswering([401]);
  const error = await sender.send(SMS).catch((thrown) => thrown);
  expect(error.message).toBe('The SMS gateway answered 401');
  expect(inspect(error, { depth: null })).not.toMatch(/gateway-secret|9876500001|482713/);
  expect(received).toHaveLength(1);
});

test('gives up on a gateway that never answers', async () => {
  const { sender, received } = await gatewayAnswering(['silence', 'silence', 'silence'], 300);
  await expect(sender.send(SMS)).rejects.toThrow('did not answer');
  await expect.poll(() => received.length).toBe(3);
});
