import { readFileSync } from 'node:fs';
import { DAY, HOUR } from '../../server/src/clock';
import { sql } from '../../server/src/db/sql';
import { fileForm } from '../api-client';
import { addressOf, gatherCommunity, nameOf, type Community, type Server } from './community';
import { DUPLICATE_WORK } from './data';
import { planHistory } from './history';
import { createTimeline, type SettableClock, type Timeline } from './timeline';
import { planLists, planPosts } from './writings';

const MODERATOR = 'margins';

/** The members most worth signing in as, each with a few words on why. */
export const SAMPLE_ADDRESSES: Record<string, string> = {
  [addressOf('film_owl')]: 'slow films, a private list and an import to try',
  [addressOf('side_b')]: 'albums, and an "Only me" post',
  [addressOf(MODERATOR)]: 'books, and a moderator with reports waiting',
};

function planModeration({ at }: Timeline, { member, work }: Community): void {
  at(0, () => member('last_reel').call('POST /me/deletion'));
  at(5 * HOUR, () =>
    member('film_owl').call('POST /reports', {
      body: {
        targetType: 'work',
        targetId: work(nameOf(DUPLICATE_WORK)).id,
        reason: 'A misspelt duplicate of Chungking Express.',
      },
    }),
  );
}

/** It waits at its preview, for whoever signs in to apply and undo. */
function planImport({ at }: Timeline, { member }: Community): void {
  const body = fileForm(readFileSync(new URL('diary.csv', import.meta.url)), 'diary.csv');
  at(0, () => member('film_owl').call('POST /imports', { body }));
}

/** Leaves only the last day's activity unread. */
function planCatchingUp({ at }: Timeline, { members }: Community): void {
  for (const { call } of members) {
    at(DAY, async () => {
      const [latest] = (await call('GET /activity')).items;
      if (latest) await call('PUT /activity/:id/read', { params: { id: latest.id } });
    });
  }
}

/** Fills a server that has the catalog and no members yet, through its API as members would. */
export async function addSamples({
  clock,
  ...server
}: Server & { clock: SettableClock }): Promise<void> {
  // Members sign in at the real time, since a session opened two years ago would have ended.
  const community = await gatherCommunity(server);
  await server.bulkDb.run(sql`UPDATE users SET role = 'moderator' WHERE handle = ${MODERATOR}`);
  const timeline = createTimeline();
  for (const plan of [
    planHistory,
    planPosts,
    planLists,
    planCatchingUp,
    planModeration,
    planImport,
  ])
    plan(timeline, community);
  await timeline.play(clock);
}
