import { z } from 'zod';
import { GENRES } from './genres';
import { LIMITS, SIGN_IN_CODE_DIGITS } from './limits';
import { requiredText, text } from './text';

export const Id = z.guid('This is not an id').toLowerCase();

export const Timestamp = z.iso.datetime();

export const WorkType = z.enum(['film', 'series', 'music', 'book']);
export type WorkType = z.infer<typeof WorkType>;

export const Visibility = z.enum(['public', 'private']);
export type Visibility = z.infer<typeof Visibility>;

export const ArchiveKind = z.enum(['liked', 'later', 'seen']);
export type ArchiveKind = z.infer<typeof ArchiveKind>;

const RATING_MESSAGE = 'Rate from 0.5 to 5, in half stars';
export const Rating = z
  .number(RATING_MESSAGE)
  .min(0.5, RATING_MESSAGE)
  .max(5, RATING_MESSAGE)
  .refine((stars) => Number.isInteger(stars * 2), RATING_MESSAGE)
  .meta({ multipleOf: 0.5 });

const DATE_MESSAGE = 'Enter a real date, as YYYY-MM-DD';
/** A day with no time zone, which reads the same everywhere. */
export const CalendarDate = z.iso.date(DATE_MESSAGE).refine((day) => day >= '0001', DATE_MESSAGE);
export const FUTURE_DATE_MESSAGE = 'This date is in the future';

export const Email = z
  .string('Enter your e-mail address')
  .trim()
  .toLowerCase()
  .max(254, 'This address is too long')
  .pipe(z.email({ pattern: z.regexes.html5Email, error: 'Enter an address like you@example.com' }));

export const SignInCode = z
  .string('Enter the code')
  .trim()
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_DIGITS}}$`), `The code has ${SIGN_IN_CODE_DIGITS} digits`);

const HANDLE_LENGTH_MESSAGE = `Use ${LIMITS.handleMin} to ${LIMITS.handle} characters`;
export const Handle = z
  .string('Choose a handle')
  .min(LIMITS.handleMin, HANDLE_LENGTH_MESSAGE)
  .max(LIMITS.handle, HANDLE_LENGTH_MESSAGE)
  .regex(/^[a-z0-9_]*$/, 'Use only a–z, 0–9 and _');

export const DisplayName = requiredText(LIMITS.displayName, 'Enter a name');

export const Bio = text(LIMITS.bio);

const FEW_GENRES_MESSAGE = `Pick at least ${LIMITS.favouriteGenresMin} genres`;
export const FavouriteGenres = z
  .array(z.string(), FEW_GENRES_MESSAGE)
  .overwrite((genres) => [...new Set(genres)])
  .min(LIMITS.favouriteGenresMin, FEW_GENRES_MESSAGE)
  .refine(
    (genres) => genres.every((genre) => GENRES.includes(genre)),
    'Pick from the genres offered',
  );
