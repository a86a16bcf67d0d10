import { z } from 'zod';
import { ArchiveKind, CalendarDate, Id, Rating, Timestamp, Visibility, WorkType } from './fields';

export const User = z.object({
  id: Id,
  handle: z.string(),
  displayName: z.string(),
  /** Relative to the server's address. */
  avatarUrl: z.string().nullable(),
});
export type User = z.infer<typeof User>;

/** A user in a list of people, with whether the viewer follows them. */
export const Person = User.extend({ following: z.boolean() });
export type Person = z.infer<typeof Person>;

export const Work = z.object({
  id: Id,
  type: WorkType,
  title: z.string(),
  releaseYear: z.int().nullable(),
  /** The directors, creators, performers or authors, as one line. */
  creator: z.string().nullable(),
  genres: z.array(z.string()),
  artworkUrl: z.string().nullable(),
  source: z.enum(['bundled', 'member']),
  /** How the viewer has archived it. */
  archived: ArchiveKind.nullable(),
});
export type Work = z.infer<typeof Work>;

export const Artist = z.object({
  id: Id,
  name: z.string(),
  imageUrl: z.string().nullable(),
  birthYear: z.int().nullable(),
  birthPlace: z.string().nullable(),
  bio: z.string().nullable(),
  /** How the viewer has archived them. */
  archived: z.literal('liked').nullable(),
});
export type Artist = z.infer<typeof Artist>;

export const Post = z.object({
  id: Id,
  author: User,
  work: Work,
  rating: Rating.nullable(),
  body: z.string().nullable(),
  consumedOn: CalendarDate.nullable(),
  spoiler: z.boolean(),
  visibility: Visibility,
  hidden: z.boolean(),
  createdAt: Timestamp,
  editedAt: Timestamp.nullable(),
  likeCount: z.int(),
  commentCount: z.int(),
  /** Whether the viewer likes it. */
  liked: z.boolean(),
});
export type Post = z.infer<typeof Post>;

export const List = z.object({
  id: Id,
  owner: User,
  title: z.string(),
  criterion: z.string().nullable(),
  visibility: Visibility,
  hidden: z.boolean(),
  itemCount: z.int(),
  /** Up to three, for its covers. */
  firstWorks: z.array(Work),
  updatedAt: Timestamp,
});
export type List = z.infer<typeof List>;
