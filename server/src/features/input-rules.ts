import {
  editLimit,
  FUTURE_DATE_MESSAGE,
  invalidField,
  textLength,
  tooLongMessage,
} from '@taste-archive/contract';
import { HOUR, shift } from '../clock';

// The rules that a schema cannot hold, since they depend on the clock or on what is stored.

/** The server does not know the member's time zone, so it allows the earliest one: UTC+14. */
export function refuseFutureDate(field: string, day: string | null | undefined, now: Date): void {
  const latestToday = shift(now, 14 * HOUR)
    .toISOString()
    .slice(0, 10);
  if (day && day > latestToday) throw invalidField(field, FUTURE_DATE_MESSAGE);
}

export function refuseLongEdit<Field extends string>(
  field: Field,
  typingLimit: number,
  edit: Partial<Record<NoInfer<Field>, string | null>>,
  stored: Record<NoInfer<Field>, string | null>,
): void {
  const limit = editLimit(typingLimit, stored[field]);
  if (textLength(edit[field] ?? '') > limit) throw invalidField(field, tooLongMessage(limit));
}
