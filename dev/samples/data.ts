import { readFileSync } from 'node:fs';
import { Visibility, WorkType } from '@taste-archive/contract';
import { z } from 'zod';

// Members are named by handle, and works as in "film: Parasite (2019)".

const SampleMember = z.object({
  handle: z.string(),
  displayName: z.string(),
  bio: z.string(),
  mostly: WorkType,
  favouriteGenres: z.array(z.string()),
  dislikes: z.array(z.string()),
  /** How many works of their own genres they have rated. */
  ratings: z.int(),
});
export type SampleMember = z.infer<typeof SampleMember>;

const Writing = z.object({
  by: z.string(),
  body: z.string(),
  report: z.object({ by: z.string(), reason: z.string() }).optional(),
});
export type Writing = z.infer<typeof Writing>;

const SamplePost = Writing.extend({
  work: z.string(),
  rating: z.number(),
  spoiler: z.boolean().default(false),
  visibility: Visibility.default('public'),
  comments: z.array(Writing).default([]),
});
export type SamplePost = z.infer<typeof SamplePost>;

const SampleList = z.object({
  by: z.string(),
  title: z.string(),
  criterion: z.string(),
  visibility: Visibility.default('public'),
  items: z.array(z.object({ work: z.string(), note: z.string().optional() })),
});

const read = <Line>(name: string, schema: z.ZodType<Line>): Line[] =>
  readFileSync(new URL(name, import.meta.url), 'utf8')
    .trim()
    .split('\n')
    .map((line) => schema.parse(JSON.parse(line)));

export const MEMBERS = read('members.jsonl', SampleMember);
/** Newest first. */
export const POSTS = read('posts.jsonl', SamplePost);
export const LISTS = read('lists.jsonl', SampleList);

/** A misspelling of a film that the catalog has, for trying the merge tool. */
export const DUPLICATE_WORK = { type: 'film', title: 'Chunking Express', year: 1994 } as const;

export const ADDED_WORKS = [
  { by: 'extra_butter', work: DUPLICATE_WORK },
  {
    by: 'margins',
    work: { type: 'book', title: 'A Month in the Country', year: 1980, creator: 'J. L. Carr' },
  },
] as const;
