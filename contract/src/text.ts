import { z } from 'zod';
import { LIMITS } from './limits';

const VISIBLE = /[^\p{White_Space}\p{Default_Ignorable_Code_Point}\p{Cc}\u2800]/u;
// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

export const textLength = (text: string): number => Array.from(text).length;

export const isBlank = (text: string): boolean => !VISIBLE.test(text);

export const tooLongMessage = (max: number): string =>
  `Use at most ${max.toLocaleString('en')} characters`;

/** Text that an import stored past its typing limit can be edited without being shortened. */
export const editLimit = (typingLimit: number, stored: string | null): number =>
  textLength(stored ?? '') > typingLimit ? LIMITS.storedText : typingLimit;

export const text = (max: number): z.ZodString =>
  z
    .string('Enter some text')
    .trim()
    .refine((value) => !UNSTORABLE.test(value), 'This has a character that cannot be saved')
    .refine((value) => textLength(value) <= max, tooLongMessage(max))
    .meta({ maxLength: max });

export const requiredText = (max: number, blankMessage: string): z.ZodString =>
  text(max).refine((value) => !isBlank(value), blankMessage);

/** Blank text becomes null. */
export const nullableText = (max: number): z.ZodType<string | null, string | null> =>
  text(max)
    .transform((value) => (isBlank(value) ? null : value))
    .nullable();
