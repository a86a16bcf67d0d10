import { ApiError, ErrorReply, type ErrorCode } from '@taste-archive/contract';
import type { FetchError } from 'ofetch';

/** What every failed read and write rejects with. */
export class RequestError extends ApiError {
  /** What was asked for has been deleted, hidden or blocked. */
  get isGone(): boolean {
    return this.code === 'not_found' || this.code === 'forbidden';
  }
}

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: RequestError;
  }
}

/** For a refusal that is not read as our JSON: a proxy's, or that of a download. */
const CODES_BY_STATUS: Record<number, ErrorCode> = {
  401: 'unauthorized',
  413: 'too_large',
  429: 'rate_limited',
};

export function toRequestError({ data, status = 0 }: FetchError): RequestError {
  const { data: reply } = ErrorReply.safeParse(data);
  return reply
    ? new RequestError(reply.error, reply)
    : new RequestError(CODES_BY_STATUS[status] ?? 'unavailable');
}
