import type { Endpoint } from '@agri/core/contract/endpoint';
import { contract } from '@agri/core/contract/index';
import { create as contentDisposition } from 'content-disposition';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { contentType } from 'mime-types';
import { z } from 'zod';
import { type Context, reading, type Services, transact } from '../context';
import { refuseField } from '../refusal';
import { admit, languageOf } from './admit';
import { type Attempt, claimKey, earlierAnswer, keepAnswer } from './first-answers';
import { paramsSchemaOf, readRequest } from './read-request';
import type { Download, ReceivedFile, Route } from './route';

const MAX_KEY_LENGTH = 200;

type Reread = (ctx: Context) => Promise<unknown>;
const isReread = (outcome: unknown): outcome is Reread => typeof outcome === 'function';

/** Public calls have no user to keep an answer for, so a sign-in's token is never stored. */
function attemptOf(
  services: Services,
  request: FastifyRequest,
  file: ReceivedFile | undefined,
): Attempt | undefined {
  const key = request.headers['idempotency-key'];
  if (!request.actor || typeof key !== 'string' || !key) return undefined;
  if (key.length > MAX_KEY_LENGTH) refuseField('Idempotency-Key', 'too_long', { max: MAX_KEY_LENGTH });
  const sent = file?.bytes ?? JSON.stringify(request.body ?? {});
  return {
    user_id: request.actor.user.id,
    key,
    request_digest: services.vault.digest(`${request.method} ${request.url}`, sent),
  };
}

function sendDownload(reply: FastifyReply, { name, bytes, keepForGood }: Download) {
  const type = contentType(name.slice(name.lastIndexOf('.'))) || 'application/octet-stream';
  const shown = type.startsWith('image/') || type === 'application/pdf';
  if (keepForGood) reply.header('cache-control', 'public, max-age=31536000, immutable');
  // A paper's number has slashes in it, which a file's name cannot.
  const disposition = contentDisposition(name.replaceAll('/', '-'), {
    type: shown ? 'inline' : 'attachment',
  });
  return reply.type(type).header('content-disposition', disposition).send(bytes);
}

/** Puts a route on the server with everything that its contract declares: access, reading and the answer's shape. */
export function serveRoute(
  server: FastifyInstance,
  services: Services,
  { call, prepare, handle }: Route,
): void {
  const endpoint: Endpoint = contract[call];
  const [method = '', url = ''] = call.split(' ');
  const params = paramsSchemaOf(url, endpoint);
  let compiled: z.ZodType | undefined;

  function present(record: unknown): string | Download {
    if (endpoint.response === 'file') return record as Download;
    compiled ??= z.compile(endpoint.response);
    return JSON.stringify(compiled.parse(record));
  }

  async function write(incoming: never, attempt: Attempt | undefined): Promise<string | Download> {
    const earlier = prepare && attempt && (await earlierAnswer(reading(services), attempt));
    if (earlier) return earlier;
    const prepared = (await prepare?.(reading(services), incoming)) as never;

    async function answer(ctx: Context, record: unknown) {
      const presented = present(record);
      if (attempt && typeof presented === 'string') await keepAnswer(ctx, attempt, presented);
      return presented;
    }

    const committed = await transact(services, async (ctx) => {
      const first = attempt && (await claimKey(ctx, attempt));
      if (first) return first;
      const outcome = await handle(ctx, incoming, prepared);
      if (!isReread(outcome)) return answer(ctx, outcome);
      // Should the server stop before the provider answers, a repeat still finds the intent.
      if (attempt) await answer(ctx, await outcome(ctx));
      return outcome;
    });
    return isReread(committed) ? answer(reading(services), await committed(reading(services))) : committed;
  }

  async function handler(request: FastifyRequest, reply: FastifyReply) {
    const read = await readRequest(request, endpoint, params);
    const { actor, ip: address } = request;
    // `route` has checked each handler against this same contract.
    const incoming = { ...read, actor, address, language: actor?.language ?? languageOf(request) } as never;
    const file = endpoint.body === 'file' ? (read.body as ReceivedFile) : undefined;
    const answer =
      method === 'GET'
        ? present(await handle(reading(services), incoming, undefined as never))
        : await write(
            incoming,
            endpoint.response === 'file' ? undefined : attemptOf(services, request, file),
          );

    reply.header('cache-control', 'no-store');
    return typeof answer === 'string'
      ? reply.type('application/json').send(answer)
      : sendDownload(reply, answer);
  }

  // Fastify's shutdown waits for open connections, but a request whose caller has hung up is still at work.
  const atWork = new Set<Promise<unknown>>();
  server.addHook('onClose', () => Promise.allSettled(atWork));

  server.route({
    method,
    url,
    onRequest: (request) => admit(services.db, request, endpoint.access),
    handler(request, reply) {
      const work = handler(request, reply);
      atWork.add(work);
      return work.finally(() => atWork.delete(work));
    },
  });
}
