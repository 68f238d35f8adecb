import { constants } from 'node:zlib';
import { MAX_UPLOAD_BYTES } from '@agri/core/rules/uploads';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  LogController,
} from 'fastify';
import type { Services } from '../context';
import { isDiskFull, isUnavailable } from '../database/database';
import { Refusal, refuse } from '../refusal';
import { languageOf } from './admit';
import { describeApi } from './openapi';
import type { Route } from './route';
import { serveRoute } from './serve-route';
import { serveWebApp } from './web-app';

const MAX_BODY_BYTES = 1024 * 1024;

function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (isDiskFull(error)) return new Refusal('disk_full');
  if (isUnavailable(error)) return new Refusal('unavailable');
  const { statusCode = 500 } = error as { statusCode?: number };
  if (statusCode === 403 || statusCode === 404) return new Refusal('not_found');
  if (statusCode === 413) return new Refusal('too_large');
  return new Refusal(statusCode < 500 ? 'unreadable_request' : 'server_fault');
}

function sendRefusal(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refusalFor(error);
  if (refusal.status >= 500 && refusal !== error)
    request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  void reply
    .code(refusal.status)
    .type('application/json')
    .send(refusal.bodyIn(request.actor?.language ?? languageOf(request)));
}

const CONTENT_SECURITY = {
  defaultSrc: ["'self'"],
  // The charts are drawn by WebAssembly, and React Native writes its styles inline.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  connectSrc: ["'self'", 'data:', 'blob:'],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
};

export async function createHttpServer(services: Services, routes: Route[]): Promise<FastifyInstance> {
  const { config } = services;
  const loggerInstance: FastifyBaseLogger = services.log;
  const server = Fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustProxy,
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: sendRefusal,
  });
  server.decorateRequest('actor', null);
  server.setErrorHandler(sendRefusal);
  server.setNotFoundHandler(() => refuse('not_found'));

  // An action that takes nothing may still be sent as JSON, with an empty body.
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    parseJson(request, text || '{}', done),
  );

  // The route's pattern is logged, not its address, which may hold a phone number or a search.
  server.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions, actor } = request;
    request.log.info({
      method,
      route: routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
      user: actor?.user.id,
    });
    done();
  });

  await server.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY },
  });
  await server.register(multipart, {
    limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10, fieldSize: 1024 },
  });
  await server.register(compress, {
    encodings: ['br', 'gzip'],
    globalDecompression: false,
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 3 } },
  });
  if (config.requestsPerMinute) {
    await server.register(rateLimit, {
      max: config.requestsPerMinute,
      // Counted after sign-in, since a mobile network puts many users behind one address.
      hook: 'preParsing',
      keyGenerator: (request) => request.actor?.token_digest ?? request.ip,
      errorResponseBuilder: () => new Refusal('too_often'),
    });
  }

  if (config.metricsToken)
    (await import('./metrics')).serveMetrics(server, services.vault, config.metricsToken);

  let described: Promise<object> | undefined;
  server.get('/openapi.json', () => (described ??= describeApi(routes.map(({ call }) => call))));
  await serveWebApp(server, config.webAppDir);
  for (const route of routes) serveRoute(server, services, route);
  return server;
}
