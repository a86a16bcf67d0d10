import type { z } from 'zod';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** `session` also admits an account that has not finished Onboarding, or that awaits erasure. */
export type Access = 'visitor' | 'session' | 'member' | 'moderator';

export type RateClass = 'write' | 'search' | 'upload' | 'report';

export interface Endpoint {
  summary: string;
  /** `member` unless stated. */
  access?: Access;
  /** Unless stated, a signed-in write counts as `write` and a read is not counted. */
  rate?: RateClass;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The request is multipart, with one part named `file`. */
  upload?: { maxBytes: number };
  /** With neither `reply` nor `download`, the answer is 204. */
  reply?: z.ZodType;
  /** The media type of the file that is sent back. */
  download?: string;
}

export type EndpointTable = Record<`${Method} /${string}`, Endpoint>;
