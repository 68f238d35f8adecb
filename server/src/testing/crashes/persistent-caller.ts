import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { setTimeout as wait } from 'node:timers/promises';
import type { Sending, Transport } from '../../demo/client';
import type { ServerProcess } from './server-process';

const TRY_AGAIN = [503, 507];

/**
 * Calls as a patient app would: each write has a key, and is sent again until it is answered. It emits `write` as
 * one leaves, and each answer's status.
 */
export function persistentCaller(server: ServerProcess) {
  const events = new EventEmitter();
  const acknowledged: string[] = [];
  const counts = { cutOff: 0 };

  async function tryOnce({ url, ...sending }: Sending) {
    if (!server.origin) return undefined;
    try {
      if (sending.method !== 'GET') events.emit('write', url);
      const reply = await fetch(server.origin + url, sending);
      const bytes = Buffer.from(await reply.arrayBuffer());
      events.emit(String(reply.status), bytes.toString());
      return { status: reply.status, type: String(reply.headers.get('content-type')), bytes };
    } catch (error) {
      if (sending.method !== 'GET' && error.cause?.code !== 'ECONNREFUSED') counts.cutOff++;
      return undefined;
    }
  }

  const transport: Transport = async (sending) => {
    const key = sending.method !== 'GET' && sending.headers.authorization ? randomUUID() : '';
    for (;;) {
      const reply = await tryOnce({ ...sending, headers: { ...sending.headers, 'idempotency-key': key } });
      if (reply && !TRY_AGAIN.includes(reply.status)) {
        if (key && reply.status === 200) acknowledged.push(key);
        return reply;
      }
      await wait(50);
    }
  };
  return { transport, events, acknowledged, counts };
}
