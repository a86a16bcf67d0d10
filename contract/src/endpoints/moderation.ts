import { z } from 'zod';
import { User, Work } from '../cards';
import type { EndpointTable } from '../endpoint';
import { Id, Timestamp } from '../fields';
import { LIMITS } from '../limits';
import { pageOf, PageQuery } from '../paging';
import { requiredText } from '../text';
import { Me } from './me';
import { NewWork } from './works';

export const ReportTarget = z.enum(['post', 'list', 'user', 'comment', 'work']);
export type ReportTarget = z.infer<typeof ReportTarget>;

export const NewReport = z.object({
  targetType: ReportTarget,
  targetId: Id,
  reason: requiredText(LIMITS.reportReason, 'Say what is wrong'),
});

export const ReportState = z.enum(['open', 'hidden', 'dismissed']);
export type ReportState = z.infer<typeof ReportState>;

export const Report = z.object({
  id: Id,
  targetType: ReportTarget,
  targetId: Id,
  reason: z.string(),
  state: ReportState,
  /** Null, and the reason empty, once the reporter has been erased. */
  reporter: User.nullable(),
  createdAt: Timestamp,
  /** Null once it has been deleted, merged or made private. */
  content: z
    .object({
      /** Its author, owner or adder; for a profile, its member. */
      maker: User.nullable(),
      /** The work that was reported, or that the post is about. */
      work: Work.nullable(),
      title: z.string().nullable(),
      /** A post's or comment's body, a list's criterion and notes, or a bio. */
      text: z.string().nullable(),
      spoiler: z.boolean(),
    })
    .nullable(),
});
export type Report = z.infer<typeof Report>;

export const ReportAction = z.enum(['hide', 'dismiss', 'undo']);
export type ReportAction = z.infer<typeof ReportAction>;

export const MergePair = z.object({ duplicateId: Id, keptId: Id });
export type MergePair = z.infer<typeof MergePair>;

export const LoggedAction = z.object({
  id: Id,
  /** Null once they have been erased. */
  moderator: User.nullable(),
  action: z.enum(['hide', 'unhide', 'dismiss', 'reopen', 'correct', 'merge']),
  targetType: ReportTarget,
  /** Null once its maker has been erased. */
  targetId: Id.nullable(),
  /** For a correction or a merge, what the work was and what it became. */
  change: z.string().nullable(),
  createdAt: Timestamp,
});
export type LoggedAction = z.infer<typeof LoggedAction>;

export const DeletionRequest = z.object({
  user: Me.pick({ id: true, handle: true, displayName: true, avatarUrl: true }),
  status: Me.shape.status,
  eraseAt: Timestamp,
});
export type DeletionRequest = z.infer<typeof DeletionRequest>;

export const reportEndpoints = {
  'POST /reports': {
    summary: 'Report something to the moderators.',
    rate: 'report',
    body: NewReport,
  },
} as const satisfies EndpointTable;

export const moderationEndpoints = {
  'GET /moderation/reports': {
    summary: 'Reports in one state, newest first.',
    access: 'moderator',
    query: PageQuery.extend({ state: ReportState.default('open') }),
    reply: pageOf(Report),
  },
  'POST /moderation/reports/:id': {
    summary: 'Hide what was reported, dismiss the report, or undo either.',
    access: 'moderator',
    body: z.object({ action: ReportAction }),
  },
  'GET /moderation/deletions': {
    summary: 'Requests for deletion, newest first.',
    access: 'moderator',
    query: PageQuery,
    reply: pageOf(DeletionRequest),
  },
  'GET /moderation/log': {
    summary: 'What moderators have done, newest first.',
    access: 'moderator',
    query: PageQuery,
    reply: pageOf(LoggedAction),
  },
} as const satisfies EndpointTable;

export const correctionEndpoints = {
  'PUT /moderation/works/:id': {
    summary: 'Correct a member-added work.',
    access: 'moderator',
    body: NewWork,
    reply: Work,
  },
} as const satisfies EndpointTable;

export const mergeEndpoints = {
  'GET /moderation/merges/preview': {
    summary: 'Both works, and how many public records a merge would move. Private ones move too.',
    access: 'moderator',
    query: MergePair,
    reply: z.object({
      duplicate: Work,
      kept: Work,
      moves: z.object({ posts: z.int(), listItems: z.int(), archiveEntries: z.int() }),
    }),
  },
  'POST /moderation/merges': {
    summary: 'Move every record of a duplicate work to the kept one.',
    access: 'moderator',
    body: MergePair,
  },
} as const satisfies EndpointTable;
