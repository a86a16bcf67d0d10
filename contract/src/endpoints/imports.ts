import { z } from 'zod';
import { Work } from '../cards';
import type { EndpointTable } from '../endpoint';
import { Id, Timestamp, Visibility, WorkType } from '../fields';
import { LIMITS } from '../limits';
import { pageOf, PageQuery } from '../paging';

const count = z.int();

export const ImportService = z.enum([
  'letterboxd',
  'goodreads',
  'storygraph',
  'imdb',
  'rym',
  'taste-archive',
]);
export type ImportService = z.infer<typeof ImportService>;

export const MatchOutcome = z.enum(['matched', 'added', 'unsure']);
export type MatchOutcome = z.infer<typeof MatchOutcome>;

export const Import = z.object({
  id: Id,
  state: z.enum(['matching', 'ready', 'applying', 'done', 'undone', 'failed']),
  service: ImportService,
  fileName: z.string(),
  /** From 0 to 1, while matching or applying. */
  progress: z.number(),
  /** Why it failed, in words for the member. */
  failure: z.string().nullable(),
  visibility: Visibility,
  /** Null while matching. */
  summary: z
    .object({
      /** What it will add, or has added. */
      records: z.object({ posts: count, archiveEntries: count, lists: count }),
      works: z.record(MatchOutcome, count),
      /** Every row of the file is used, already here, or skipped. */
      rows: z.object({ total: count, used: count, alreadyHere: count, skipped: count }),
    })
    .nullable(),
  createdAt: Timestamp,
});
export type Import = z.infer<typeof Import>;

/** A work as the file names it. */
export const ImportTitle = z.object({
  id: Id,
  type: WorkType,
  title: z.string(),
  year: z.int().nullable(),
  creator: z.string().nullable(),
  outcome: MatchOutcome,
  /** What it was matched to, or what the member picked. With null, it is added as a new work. */
  work: Work.nullable(),
  /** A match whose year is one off has its own work here, so that the member can turn it down. */
  candidates: z.array(Work),
});
export type ImportTitle = z.infer<typeof ImportTitle>;

export const SkippedRow = z.object({
  file: z.string(),
  line: z.int(),
  title: z.string(),
  reason: z.string(),
});
export type SkippedRow = z.infer<typeof SkippedRow>;

export const importEndpoints = {
  'POST /imports': {
    summary: "Upload another service's export, or ours. Nothing changes until it is applied.",
    rate: 'upload',
    upload: { maxBytes: LIMITS.importBytes },
    reply: Import,
  },
  'GET /imports': {
    summary: 'Your imports, newest first.',
    query: PageQuery,
    reply: pageOf(Import),
  },
  'GET /imports/:id': { summary: 'One import, with its progress and totals.', reply: Import },
  'DELETE /imports/:id': { summary: 'Discard an import that has no records in your account.' },
  'GET /imports/:id/titles': {
    summary: "The file's works, by how they matched. Those with candidates come first.",
    query: PageQuery.extend({ outcome: MatchOutcome }),
    reply: pageOf(ImportTitle),
  },
  'PUT /imports/:id/titles/:titleId': {
    summary: 'Pick one of a title’s candidates, or null to add it as a new work.',
    body: z.object({ workId: Id.nullable() }),
  },
  'GET /imports/:id/skipped': {
    summary: 'The rows that are skipped, and why.',
    query: PageQuery,
    reply: pageOf(SkippedRow),
  },
  'POST /imports/:id/apply': {
    summary: 'Add the records. They are "Only me" unless `visibility` says otherwise.',
    body: z.object({ visibility: Visibility.default('private') }),
    reply: Import,
  },
  'POST /imports/:id/publish': {
    summary:
      'Make its records public, except what was private at its source, and posts and lists that you have edited.',
    reply: Import,
  },
} as const satisfies EndpointTable;

export const undoImportEndpoints = {
  'POST /imports/:id/undo': {
    summary: 'Remove what it made, except what you have since edited.',
    reply: Import,
  },
} as const satisfies EndpointTable;

export const exportEndpoints = {
  'GET /me/export': {
    summary: 'Everything you made, as a ZIP file.',
    access: 'session',
    rate: 'upload',
    download: 'application/zip',
  },
} as const satisfies EndpointTable;
