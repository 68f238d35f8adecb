import { randomUUID } from 'node:crypto';
import ky, { HTTPError } from 'ky';
import type { SmsSender } from './sms';

// Someone is waiting for a sign-in code, so three tries must fit within the app's own time-out.
const TIMEOUT_MS = 4000;
const RETRY = { limit: 2, methods: ['post'], retryOnTimeout: true, maxRetryAfter: 1000 };

/** Posts each message to the operator's own gateway, in the format of docs/accounts.md. */
export function gatewaySmsSender(
  { url, token }: { url: string; token?: string },
  timeout = TIMEOUT_MS,
): SmsSender {
  return {
    async send({ id = randomUUID(), phone, text, code }) {
      try {
        const reply = await ky.post(url, {
          json: { id, to: phone, text, code },
          headers: { 'idempotency-key': id, authorization: token && `Bearer ${token}` },
          redirect: 'error',
          retry: RETRY,
          timeout,
        });
        await reply.body?.cancel();
      } catch (error) {
        // The library's errors carry the request, whose token, phone number and code must not reach the log.
        const why = error instanceof HTTPError ? `answered ${error.response.status}` : 'did not answer';
        throw new Error(`The SMS gateway ${why}`);
      }
    },
  };
}
