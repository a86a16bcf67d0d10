import {
  ArchiveKind,
  CalendarDate,
  Id,
  LIMITS,
  nullableText,
  Rating,
  requiredText,
  Visibility,
  WorkType,
} from '@taste-archive/contract';
import { z } from 'zod';

// The records of the export that an import reads back. Within a version, fields are only added.

export const EXPORT_FILE = 'taste-archive.json';
export const EXPORT_VERSION = 1;

const Name = requiredText(LIMITS.importedName, 'This is blank');
const Time = z.iso
  .datetime({ offset: true })
  .transform((time) => new Date(time).toISOString())
  .refine((time) => time >= '0001');

export const ExportedWork = z.object({
  id: Id,
  type: WorkType,
  title: Name,
  year: z.int().min(-9999).max(9999).nullable(),
  creators: z.array(Name),
  externalIds: z.record(Name, z.array(Name)),
});
export type ExportedWork = z.infer<typeof ExportedWork>;

export const AboutWork = z.object({ work: ExportedWork });

export const ExportedPost = AboutWork.extend({
  rating: Rating.nullable(),
  body: nullableText(LIMITS.storedText),
  consumedOn: CalendarDate.nullable(),
  spoiler: z.boolean(),
  visibility: Visibility,
  hidden: z.boolean(),
  createdAt: Time,
  editedAt: Time.nullable(),
});
export type ExportedPost = z.infer<typeof ExportedPost>;

export const ExportedEntry = z.object({
  work: ExportedWork.nullable(),
  artist: z.object({ id: Id, name: Name, birthYear: z.int().nullable() }).nullable(),
  kind: ArchiveKind,
  seenOn: z.array(CalendarDate),
  visibility: Visibility,
  createdAt: Time,
});
export type ExportedEntry = z.infer<typeof ExportedEntry>;

export const ExportedList = z.object({
  id: Id,
  title: requiredText(LIMITS.storedText, 'This is blank'),
  criterion: nullableText(LIMITS.storedText),
  visibility: Visibility,
  hidden: z.boolean(),
  createdAt: Time,
  updatedAt: Time,
});

export const ExportedListItem = AboutWork.extend({
  listId: Id,
  note: nullableText(LIMITS.storedText),
});
