import { z } from 'zod';
import type { EndpointTable } from '../endpoint';
import { ArchiveKind, CalendarDate } from '../fields';

export const archiveEndpoints = {
  'PUT /archive/works/:id': {
    summary: 'Archive a work, or change its entry. Without `seenOn`, its dates stay.',
    body: z.object({ kind: ArchiveKind, seenOn: z.array(CalendarDate).max(5000).optional() }),
  },
  'DELETE /archive/works/:id': { summary: 'Take a work out of your archive.' },
  'PUT /archive/artists/:id': {
    summary: 'Archive an artist.',
    body: z.object({ kind: z.literal('liked', 'An artist can only be liked').default('liked') }),
  },
  'DELETE /archive/artists/:id': { summary: 'Take an artist out of your archive.' },
} as const satisfies EndpointTable;
