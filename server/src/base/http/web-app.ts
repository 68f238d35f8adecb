import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { packagePath } from '../paths';
import { refuse } from '../refusal';

const FOR_GOOD = { maxAge: '1y', immutable: true };

/** Serves the web build at /app/, and the commodities' pictures. */
export async function serveWebApp(server: FastifyInstance, folder: string): Promise<void> {
  await server.register(fastifyStatic, {
    root: folder,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
  });

  server.get('/', (_request, reply) => reply.redirect('/app/'));
  server.get('/app', (_request, reply) => reply.redirect('/app/'));

  server.get<{ Params: { '*': string } }>('/app/*', (request, reply) => {
    const path = request.params['*'];
    // Expo names these files by their content.
    if (/^(_expo|assets)\//.test(path)) return reply.sendFile(path, FOR_GOOD);
    // Any address that is not a file is one of the app's screens.
    return reply.sendFile(/^[\w-]+\.\w+$/.test(path) ? path : 'index.html');
  });

  server.get<{ Params: { name: string } }>('/pictures/:name', (request, reply) => {
    if (!/^[a-z-]+\.webp$/.test(request.params.name)) refuse('not_found');
    return reply.sendFile(request.params.name, packagePath('server', 'assets', 'commodities'), FOR_GOOD);
  });
}
