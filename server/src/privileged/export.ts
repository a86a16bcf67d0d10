import type { exportEndpoints } from '@taste-archive/contract';
import { mapValues } from 'es-toolkit';
import type { Queries } from '../db/queries';
import { exportFiles, type Account } from '../features/export/files';
import {
  contributionSections,
  peopleSections,
  readSection,
  recordSections,
  type Section,
} from '../features/export/sections';
import { zipOf } from '../features/export/zip';
import type { Handlers } from '../http/handler';
import type { Services } from '../services';
import { readAvatar } from './avatars/files';
import { readMe } from './me';

const read = (db: Queries, sections: Record<string, Section>): Account['sections'] =>
  mapValues(sections, (section) => readSection(db, section));

/** Privileged, since a member's comment is theirs even on a post that they may no longer see. */
export const exportHandlers = (services: Services): Handlers<typeof exportEndpoints> => ({
  async 'GET /me/export'({ viewer, db, now }) {
    const me = await readMe(services.readDb, viewer.id);
    const avatar = me.avatarUrl ? await readAvatar(services, me.avatarUrl) : undefined;
    const sections = {
      ...read(db, { ...recordSections(me.id), ...peopleSections(me.id) }),
      ...read(services.readDb, contributionSections(me.id)),
    };
    return {
      filename: `taste-archive-${now.toISOString().slice(0, 10)}.zip`,
      content: zipOf(exportFiles({ me, avatar, sections }, now), now),
    };
  },
});
