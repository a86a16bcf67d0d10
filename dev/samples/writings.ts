import { randomUUID } from 'node:crypto';
import { DAY, MINUTE } from '../../server/src/clock';
import type { Community, Member } from './community';
import { LISTS, POSTS, type SamplePost, type Writing } from './data';
import { chance, liking } from './taste';
import type { Timeline } from './timeline';

/** The newest posts are minutes apart, and the oldest, a month ago, half a day. */
const ageOfPost = (index: number): number => (12 + 25 * index + 2 * index ** 2) * MINUTE;

function admirersOf(post: SamplePost, { members, work }: Community): Member[] {
  if (post.visibility === 'private' || post.report) return [];
  const { genres } = work(post.work);
  return members.filter(
    (member) =>
      member.handle !== post.by &&
      chance('like', member.handle, post.body) < 0.06 + 0.22 * liking(member, genres),
  );
}

export function planPosts({ at }: Timeline, community: Community): void {
  const { member, work } = community;

  function planReport(
    age: number,
    { report }: Writing,
    target: { targetType: 'post' | 'comment'; targetId: string },
  ): void {
    if (!report) return;
    const body = { ...target, reason: report.reason };
    at(age, () => member(report.by).call('POST /reports', { body }));
  }

  POSTS.forEach((post, index) => {
    const { rating, body, spoiler, visibility } = post;
    const params = { id: randomUUID() };
    const age = ageOfPost(index);
    const pause = Math.min(age / 5, 40 * MINUTE);
    at(age, () =>
      member(post.by).call('POST /posts', {
        body: { ...params, workId: work(post.work).id, rating, body, spoiler, visibility },
      }),
    );
    planReport(age - pause, post, { targetType: 'post', targetId: params.id });
    for (const admirer of admirersOf(post, community))
      at(age - pause, () => admirer.call('PUT /posts/:id/like', { params }));

    post.comments.forEach((comment, turn) => {
      const body = { id: randomUUID(), body: comment.body };
      const commentAge = age - (turn + 1) * pause;
      at(commentAge, () => member(comment.by).call('POST /posts/:id/comments', { params, body }));
      planReport(commentAge - pause, comment, { targetType: 'comment', targetId: body.id });
    });
  });
}

export function planLists({ at }: Timeline, { member, work }: Community): void {
  LISTS.forEach(({ by, items, ...list }, index) => {
    const { call } = member(by);
    const params = { id: randomUUID() };
    at((1 + 4 * index) * DAY, async () => {
      await call('POST /lists', { body: { ...params, ...list } });
      for (const item of items) {
        const body = { workId: work(item.work).id, note: item.note };
        await call('POST /lists/:id/items', { params, body });
      }
    });
  });
}
