import {
  ApiError,
  EMPTY_POST_MESSAGE,
  ERRORS,
  invalidField,
  LIMITS,
  type ErrorReply,
} from '@taste-archive/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseFailure } from '../db/failure';
import { STALE_CODE } from '../privileged/sign-in/codes';
import { Overloaded } from './load';
import { RateLimited } from './rate-limits';

const FOREIGN_KEY_VIOLATION = '23503';

/** The rules that the database holds, so that no race can break them, as a member hears them. */
const BROKEN_RULES: Record<string, ApiError> = {
  users_handle_key: new ApiError('handle_taken', {
    fields: { handle: ERRORS.handle_taken.message },
  }),
  users_email_key: STALE_CODE,
  posts_have_verdict: invalidField('body', EMPTY_POST_MESSAGE),
  follows_another: invalidField('userId', 'You cannot follow yourself'),
  blocks_another: invalidField('userId', 'You cannot block yourself'),
  reports_another: invalidField('targetId', 'You cannot report yourself, or what you made'),
  list_items_pkey: new ApiError('already_in_list'),
  list_items_fit: new ApiError('list_full', {
    message: `A list holds at most ${LIMITS.listItems} works`,
  }),
};

function explain(error: Error & { statusCode?: number }): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof DatabaseFailure) {
    if (error.code === FOREIGN_KEY_VIOLATION) return new ApiError('not_found');
    return BROKEN_RULES[error.constraint ?? ''] ?? new ApiError('unavailable');
  }
  const { statusCode = 500, message } = error;
  if (statusCode === ERRORS.too_large.status) return new ApiError('too_large');
  return statusCode < 500 ? new ApiError('invalid', { message }) : new ApiError('internal');
}

export function replyWithError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, fields } = explain(error);
  const { status, message: usualMessage } = ERRORS[code];
  if (error instanceof RateLimited || error instanceof Overloaded) {
    reply.header('retry-after', error.retryAfterSeconds);
  } else if (status >= 500) {
    request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  }
  const bare = code === 'unavailable' && message === usualMessage;
  reply
    .code(status)
    .send((bare ? { error: code } : { error: code, message, fields }) satisfies ErrorReply);
}
