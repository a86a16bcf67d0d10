import {
  ApiError,
  Handle,
  Id,
  invalidField,
  LIMITS,
  parseInput,
  type Endpoint,
} from '@taste-archive/contract';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

const MULTIPART_OVERHEAD_BYTES = 2 ** 16;
/** A smaller upload counts as this much, which bounds how many can wait for their turn. */
const LEAST_UPLOAD_BYTES = 2 ** 20;

const PARAM_SCHEMAS: Record<string, z.ZodType<string>> = {
  handle: z.string().toLowerCase().pipe(Handle),
};

/** A parameter is an id unless its name says otherwise. A malformed one names nothing: 404. */
function readParams(request: FastifyRequest): Record<string, string> {
  const params: Record<string, string> = {};
  for (const [name, value] of Object.entries(request.params as object)) {
    const { data } = (PARAM_SCHEMAS[name] ?? Id).safeParse(value);
    if (!data) throw new ApiError('not_found');
    params[name] = data;
  }
  return params;
}

const fileTooLarge = (maxBytes: number): ApiError =>
  new ApiError('too_large', { message: `The file is larger than ${maxBytes / 2 ** 20} MB` });

/** The most that reading a request's body can hold. A file known to be too large is refused unread. */
export function measureBody({ headers }: FastifyRequest, { upload }: Endpoint): number {
  const limit = upload?.maxBytes ?? LIMITS.jsonBytes;
  if (headers['transfer-encoding']) return limit;
  const declared = Number(headers['content-length'] ?? 0);
  if (!upload) return Math.min(declared, limit);
  if (declared > limit + MULTIPART_OVERHEAD_BYTES) throw fileTooLarge(limit);
  return Math.max(declared, LEAST_UPLOAD_BYTES);
}

async function readFile(
  request: FastifyRequest,
  maxBytes: number,
): Promise<{ name: string; bytes: Buffer }> {
  const noFile = (): never => {
    throw invalidField('file', 'Send one file, as the multipart field "file"');
  };
  const limits = { fileSize: maxBytes, parts: 10, fieldSize: 1000 };
  const part = await request.file({ limits, throwFileSizeLimit: false }).catch(noFile);
  if (part?.fieldname !== 'file') return noFile();
  const bytes = await part.toBuffer().catch(noFile);
  if (part.file.truncated) throw fileTooLarge(maxBytes);
  return { name: part.filename || 'upload', bytes };
}

export async function readInput(
  request: FastifyRequest,
  { query, body, upload }: Endpoint,
): Promise<object> {
  return {
    params: readParams(request),
    query: query && parseInput(query, request.query),
    body: body && parseInput(body, request.body ?? {}),
    file: upload && (await readFile(request, upload.maxBytes)),
  };
}
