import type { Endpoint } from '@agri/core/contract/endpoint';
import type { Problem } from '@agri/core/rules/fields';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { Refusal, refuse, refuseField } from '../refusal';
import type { ReceivedFile } from './route';

function problemOf(issue: z.core.$ZodIssue): Problem {
  if (issue.code === 'custom' && issue.params) return issue.params as Problem;
  if (issue.input === undefined || issue.input === null) return { problem: 'required' };
  if (issue.code === 'invalid_value') return { problem: 'not_a_choice' };
  if (issue.code === 'too_small') {
    const problem =
      issue.origin === 'array' ? 'too_few' : issue.origin === 'string' ? 'too_short' : 'too_small';
    return { problem, params: { min: Number(issue.minimum) } };
  }
  if (issue.code === 'too_big') {
    const problem =
      issue.origin === 'array' ? 'too_many' : issue.origin === 'string' ? 'too_long' : 'too_big';
    return { problem, params: { max: Number(issue.maximum) } };
  }
  return { problem: 'not_valid' };
}

function readPart(schema: z.ZodType | undefined, sent: unknown): unknown {
  if (!schema) return undefined;
  const read = schema.safeParse(sent ?? {}, { reportInput: true });
  if (read.success) return read.data;
  const fields = read.error.issues
    .filter((issue) => issue.path.length)
    .map((issue) => [issue.path.join('.'), problemOf(issue)] as const);
  if (!fields.length) refuse('unreadable_request');
  throw new Refusal('invalid', {}, Object.fromEntries(fields.slice(0, 50).reverse()));
}

async function readFile(request: FastifyRequest): Promise<ReceivedFile> {
  const part = request.isMultipart()
    ? await request.file().catch(() => refuse('unreadable_request'))
    : undefined;
  if (part?.fieldname !== 'file') refuseField('file', 'required');
  const bytes = await part
    .toBuffer()
    .catch(() => refuse(part.file.truncated ? 'file_too_large' : 'unreadable_request'));
  return { name: part.filename, bytes };
}

/** The endpoint's own schema for its path, or else one in which every parameter is a record's id. */
export function paramsSchemaOf(path: string, endpoint: Endpoint): z.ZodObject {
  const names = path.match(/(?<=:)\w+/g) ?? [];
  return endpoint.params ?? z.object(Object.fromEntries(names.map((name) => [name, z.guid()])));
}

export async function readRequest(request: FastifyRequest, endpoint: Endpoint, params: z.ZodObject) {
  return {
    params: params.safeParse(request.params).data ?? refuse('not_found'),
    query: readPart(endpoint.query, request.query),
    body: endpoint.body === 'file' ? await readFile(request) : readPart(endpoint.body, request.body),
  };
}
