import { expect } from '@playwright/test';
import { fileForm } from '../support/client';

const LONG_TITLE =
  'The Persecution and Assassination of Jean-Paul Marat as Performed by the Inmates of the Asylum Itself';

const RATINGS = `Date,Name,Year,Letterboxd URI,Rating
2024-01-02,Parasite,2019,https://boxd.it/a,4.5
2024-01-03,Dune,1984,https://boxd.it/b,3
`;

/** The address of every screen, each filled with awkward words, and a moderator who can open them all. */
export async function furnishEveryScreen(world) {
  const [me, other] = await Promise.all([
    world.moderator(),
    world.member({
      displayName: 'ليلى التي تقرأ كل ليلة حتى مطلع الفجر',
      bio: '긴 테이크와 짧은 책을 좋아합니다. '.repeat(5),
    }),
  ]);
  const [work, korean] = await world.worksFrom([
    {
      title: LONG_TITLE,
      genres: ['drama', 'science fiction'],
      description: 'A play within a play.',
    },
    { title: '아무도 모르는 새벽의 항구', type: 'book' },
  ]);
  const artist = await world.artist({ bio: 'Stages long titles.' }, [work]);
  const added = await other.call('POST /works', {
    body: { type: 'film', title: `Marat of ${other.handle}`, year: 1967 },
  });

  await Promise.all([me.follow(other), other.follow(me), me.block(await world.member())]);
  const own = await me.post(work, { body: `Unbroken${'n'.repeat(90)}`, consumedOn: '2024-03-01' });
  const theirs = await other.post(work, { body: 'Everyone dies.', spoiler: true, rating: 5 });
  await Promise.all([
    other.post(work),
    other.post(korean),
    other.archive(work),
    other.archive(korean),
    other.like(own),
    other.comment(own),
  ]);
  const list = await me.list([work, korean], {
    title: LONG_TITLE.slice(0, 80),
    criterion: 'Hard to fit.',
  });
  await me.call('POST /reports', {
    body: { targetType: 'post', targetId: theirs.id, reason: 'Too bleak' },
  });
  const { id } = await me.call('POST /imports', { body: fileForm(RATINGS, 'ratings.csv') });
  await expect
    .poll(() => me.call('GET /imports/:id', { params: { id } }))
    .toMatchObject({ state: 'ready' });

  const user = `/users/${other.handle}`;
  const addresses = [
    ...[
      '/',
      '/upload',
      '/search',
      '/profile',
      '/activity',
      '/genres/noir',
      `/artists/${artist.id}`,
    ],
    ...[
      `/works/${work.id}`,
      `/works/${work.id}/compose`,
      '/works/new?title=Marat',
      `/works/${added.id}/correct`,
    ],
    ...[`/posts/${own.id}`, `/posts/${own.id}/edit`],
    ...['new', list.id, `${list.id}/edit`, `${list.id}/add`].map((end) => `/lists/${end}`),
    ...['?tab=archive', '/followers', '/following', '/taste', '/records?type=book', '/match'].map(
      (end) => user + end,
    ),
    ...['', '/profile', '/email', '/blocked'].map((end) => `/settings${end}`),
    ...['', `/${id}`, `/${id}/rows`].map((end) => `/imports${end}`),
    ...['/moderation', `/moderation/merge?duplicateId=${added.id}&keptId=${work.id}`],
    ...['/about/rules', '/about/privacy', '/about/contact', '/nowhere'],
  ];
  return { me, addresses };
}
