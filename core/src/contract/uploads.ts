import { z } from 'zod';
import * as ask from './ask';
import type { Endpoints } from './endpoint';
import * as tell from './tell';

export const uploadEndpoints = {
  'POST /uploads': {
    summary: 'Store a photo, PDF or spreadsheet of at most 10 MB',
    access: 'user',
    body: 'file',
    response: tell.file,
  },
  'GET /files/:file_path': {
    summary: 'A stored file, at the address that its record gave',
    access: 'public',
    params: z.object({ file_path: ask.filePath }),
    query: z.object({
      size: z.enum(['full', 'thumbnail']).default('full'),
      until: z.coerce.number().int().optional(),
      signature: z.string().max(100),
    }),
    response: 'file',
  },
} satisfies Endpoints;
