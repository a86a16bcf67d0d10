import { ApiError } from '@taste-archive/contract';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';
import { DatabaseFailure } from './db/failure';

/**
 * Libraries quote their input in an error's message and hang it on its properties. So a message is
 * written only where its words are our own or the operating system's.
 */
function describeError(error: NodeJS.ErrnoException): object {
  const { name, code, message, syscall, stack = '', cause } = error;
  const safe = error instanceof ApiError || error instanceof DatabaseFailure || syscall;
  return {
    name,
    code,
    message: safe ? message : undefined,
    stack: stack.replace(message, '').match(/(?<=^ {4}at ).*/gm),
    cause: cause instanceof Error ? describeError(cause) : undefined,
  };
}

export const createLog = (level: LevelWithSilent, destination?: DestinationStream): Logger =>
  pino({ level, serializers: { err: describeError } }, destination);
