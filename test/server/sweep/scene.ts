import { sql } from '../../../server/src/db/sql';
import { furnishedMember, importFilms, makeRecords, rareWord } from '../../support/furnish';
import { staff } from '../../support/moderation';

/** Enough for a taste match, and for recommendations by taste. */
const SHARED_WORKS = 10;

export async function makeCatalog(world, adder) {
  const works = await world.works(SHARED_WORKS + 3, { genres: ['drama'] });
  const body = { type: 'book', title: 'Added by a Member', year: 1999 };
  return {
    works,
    work: works[0],
    otherWork: works.at(-1),
    addedWork: await adder.call('POST /works', { body }),
    artist: await world.artist({}, works),
  };
}

/** A member's profile, their records, and the latest row of their activity. */
export async function thingsOf(member) {
  const [notice] = (await member.call('GET /activity')).items;
  const { id, handle, avatarUrl } = member;
  return { ...member.records, member: { id, handle, avatarUrl }, notice: { id: notice.id } };
}

/** A host and three viewers, all in public. The two functions then add what must not be seen. */
export async function makeScene(world) {
  const moderator = await staff(world);
  const catalog = await makeCatalog(world, moderator);
  const { works, work, artist } = catalog;
  const viewers = await Promise.all(
    [1, 2, 3].map(() => furnishedMember(world, { works: works.slice(0, SHARED_WORKS), artist })),
  );
  const [stranger, blocker, blocked] = viewers;
  const host = await furnishedMember(world, { works: works.slice(0, -2), artist, circle: viewers });
  const newcomer = () => furnishedMember(world, { works, artist, circle: [host, ...viewers] });

  async function addSecrets() {
    const word = rareWord();
    const kept = await makeRecords(host, { work, word, visibility: 'private' });
    await host.post(work, { rating: 0.5, visibility: 'private' });
    const upload = await importFilms(world, host, [word, works.at(-1).title]);
    await world.db.run(sql`
      INSERT INTO archive_entries (user_id, work_id, kind, visibility, import_id, created_at)
      VALUES (${host.id}, ${works.at(-1).id}, 'liked', 'private', ${upload.id}, now())`);

    const hidden = await makeRecords(host, { work, under: stranger.records.post });
    for (const type of ['post', 'list', 'comment']) await moderator.hide(type, hidden[type]);

    const [outcast, leaver] = [await newcomer(), await newcomer()];
    const concealed = [await thingsOf(outcast), await thingsOf(leaver)];
    const report = await moderator.hide('user', outcast);
    await leaver.call('POST /me/deletion');
    return [{ ...kept, upload }, { ...hidden, report }, ...concealed];
  }

  async function addRival() {
    const rival = await newcomer();
    const things = await thingsOf(rival);
    await Promise.all([blocker.block(rival), rival.block(blocked)]);
    return things;
  }

  return { catalog, moderator, host, stranger, blocker, blocked, addSecrets, addRival };
}

/** The same session, or a new one if a request has ended it. */
export const signedIn = async (world, session) =>
  (await session.attempt('GET /me')).status === 401 ? world.signIn(session.email) : session;
