import { DAY, HOUR } from '../../server/src/clock';
import { sql } from '../../server/src/db/sql';
import { addressOf, gatherCommunity, nameOf, type Community, type Server } from './community';
import { DUPLICATE_WORK } from './data';
import { planHistory } from './history';
import { createTimeline, type SettableClock, type Timeline } from './timeline';
import { planLists, planPosts } from './writings';

const MODERATOR = 'margins';

/** The members most worth signing in as, each with a few words on why. */
export const SAMPLE_ADDRESSES: Record<string, string> = {
  [addressOf('film_owl')]: 'slow films, a rewatch and a private list',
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
  for (const plan of [planHistory, planPosts, planLists, planCatchingUp, planModeration])
    plan(timeline, community);
  await timeline.play(clock);
}
