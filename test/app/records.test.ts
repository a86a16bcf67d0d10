import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { queryClient, queryKey } from '@/data/cache';
import { MOST_SAVED_CHARACTERS } from '@/data/saved-cache';
import { launchSignedIn, pass, restart, setConnected, tap, type } from './launch';
import { aMember, aPost, aWork, pageOf } from './stand-in-server';

const work = aWork({ type: 'music' });
const compose = `/works/${work.id}/compose`;

async function adjustStars(...actions) {
  for (const actionName of actions) {
    fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName } });
    await pass(10);
  }
}

test('a screen reader rates in half stars, and the post carries every choice', async () => {
  const server = await launchSignedIn(compose, {
    'GET /works/:id': work,
    'POST /posts': (post) => aPost({ ...post, work }),
  });
  await adjustStars('decrement', ...Array(8).fill('increment'), 'decrement');
  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: '3.5 of 5 stars' });
  await tap('button', 'Add date');
  fireEvent(screen.getByLabelText('Listened on'), 'valueChange', {}, new Date(2024, 2, 1, 23, 30));
  await tap('switch', 'Contains spoilers');
  await tap('switch', 'Only me');
  await tap('button', 'Publish');

  expect(server.sent('POST /posts')).toMatchObject([
    {
      body: {
        workId: work.id,
        rating: 3.5,
        body: null,
        consumedOn: '2024-03-01',
        spoiler: true,
        visibility: 'private',
      },
    },
  ]);
  expect(screen.getByText('Listened on 1 March 2024')).toBeOnTheScreen();
});

test('a draft in version 1 of the storage opens whole, and keeps its id', async () => {
  const [me, { id }] = [aMember(), aPost()];
  await AsyncStorage.setItem(
    `kept.v1/${me.id}/draft/work/${work.id}`,
    `{"id":"${id}","values":{"rating":4.5,"body":"Half a thought"}}`,
  );
  const server = await launchSignedIn(
    compose,
    { 'GET /works/:id': work, 'POST /posts': aPost },
    me,
  );
  await tap('button', 'Publish');
  expect(server.sent('POST /posts')).toMatchObject([
    { body: { id, rating: 4.5, body: 'Half a thought' } },
  ]);
});

test('restarted with no network, the app shows the last feed and the draft, and refuses writes', async () => {
  const server = await launchSignedIn('/', {
    'GET /feed': pageOf(aPost({ work, body: 'From yesterday' })),
    'GET /works/:id': work,
  });
  await restart(compose);
  await type('Your words', 'On the train');
  await setConnected(false);
  server.requests.length = 0;

  await restart('/');
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('From yesterday')).toBeOnTheScreen();
  await tap('button', 'Like, 0 likes');
  expect(screen.getByText(/You are offline/)).toBeOnTheScreen();

  await restart(compose);
  expect(screen.getByLabelText('Your words')).toHaveDisplayValue('On the train');
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  expect(server.requests).toEqual([]);
});

test.each([
  [[true, true, true], 'Unlike, 1 like'],
  [[true, true, false], 'Like, 0 likes'],
  [[true, false, false], 'Unlike, 1 like'],
  [[false, false, false], 'Like, 0 likes'],
  [[false, true, true], 'Unlike, 1 like'],
])(
  'three fast taps on Like show at once, go in turn, and when they succeed as %j end as "%s"',
  async (successes, end) => {
    const held = [];
    const hold = () => new Promise((succeed, fail) => held.push({ succeed, fail }));
    await launchSignedIn('/', {
      'GET /feed': pageOf(aPost()),
      'PUT /posts/:id/like': hold,
      'DELETE /posts/:id/like': hold,
    });
    for (const name of ['Like, 0 likes', 'Unlike, 1 like', 'Like, 0 likes'])
      await tap('button', name);

    for (const success of successes) {
      expect(held).toHaveLength(1);
      const { succeed, fail } = held.pop();
      (success ? succeed : fail)(new Error('Connection lost'));
      await pass();
    }
    expect(screen.getByRole('button', { name: end })).toBeOnTheScreen();
  },
);

test('a spoiler is absent, for screen readers too, until it is tapped', async () => {
  await launchSignedIn('/', {
    'GET /feed': pageOf(aPost({ body: 'The butler did it', spoiler: true })),
  });
  expect(screen.queryByText(/butler/, { includeHiddenElements: true })).toBeNull();
  await tap('button', 'Spoiler · tap to show');
  expect(screen.getByText('The butler did it')).toHaveProp('numberOfLines', 4);
});

test('the saved cache stays within its bound, and the feed is the last to go', async () => {
  await launchSignedIn('/', { 'GET /feed': pageOf(aPost({ body: 'In the feed' })) });
  for (const post of Array.from({ length: 200 }, () => aPost({ body: 'x'.repeat(5000) }))) {
    queryClient.setQueryData(queryKey('GET /posts/:id', { params: { id: post.id } }), post);
  }
  await pass(3000);
  const saved = await AsyncStorage.getItem('cache');
  expect(saved.length / MOST_SAVED_CHARACTERS).toBeCloseTo(1, 1);
  expect(saved).toContain('In the feed');
});
