import type { Endpoint } from '@agri/core/contract/endpoint';
import { type Call, contract } from '@agri/core/contract/index';
import { z } from 'zod';
import type { ZodOpenApiPathsObject } from 'zod-openapi';
import { paramsSchemaOf } from './read-request';

const json = (schema: z.ZodType) => ({ 'application/json': { schema } });
const binary = z.string().meta({ format: 'binary' });

const refusal = z
  .object({ code: z.string(), message: z.string(), fields: z.record(z.string(), z.string()).optional() })
  .meta({ id: 'Refusal' });

const writeHeaders = z.object({ 'Idempotency-Key': z.string().optional() });

function operationOf(method: string, path: string, endpoint: Endpoint) {
  const { summary, access, query, body, response } = endpoint;
  const signedIn = access !== 'public';
  return {
    summary,
    description: `Access: ${access}.`,
    tags: [path.split('/')[1] ?? ''],
    security: signedIn ? [{ bearer: [] }] : [],
    requestParams: {
      path: paramsSchemaOf(path, endpoint),
      ...(query && { query }),
      ...(signedIn && method !== 'GET' && { header: writeHeaders }),
    },
    requestBody: body && {
      content:
        body === 'file' ? { 'multipart/form-data': { schema: z.object({ file: binary }) } } : json(body),
    },
    responses: {
      200: {
        description: 'Done',
        content: response === 'file' ? { '*/*': { schema: binary } } : json(response),
      },
      default: { description: 'Refused', content: json(refusal) },
    },
  };
}

export async function describeApi(calls: Call[]): Promise<object> {
  const { createDocument } = await import('zod-openapi');
  const paths: ZodOpenApiPathsObject = {};
  for (const call of calls) {
    const [method = '', path = ''] = call.split(' ');
    const template = path.replace(/:(\w+)/g, '{$1}');
    paths[template] = {
      ...paths[template],
      [method.toLowerCase()]: operationOf(method, path, contract[call]),
    };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Agri Market', version: '1' },
    components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
}
