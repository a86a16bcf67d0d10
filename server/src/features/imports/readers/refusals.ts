import { ApiError, invalidField } from '@taste-archive/contract';

/** Thrown by a reader to leave one row out. The member is shown the message. */
export class Skip extends Error {}

export const unreadable = (message: string): ApiError => invalidField('file', message);

export const tooLarge = (limit: number, unit: string): ApiError =>
  new ApiError('too_large', {
    message: `An import holds at most ${limit.toLocaleString('en')} ${unit}`,
  });
