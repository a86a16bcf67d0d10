import { sql } from '../../server/src/db/sql';
import { letterboxd, zip } from '../support/export-files';
import { rareWord } from '../support/furnish';
import { expect, test } from './fixtures';

test('an export goes from a picked file, through preview and Profile, to publishing and Undo', async ({
  app,
  page,
  world,
}) => {
  const [known, undated, missing] = [rareWord(), rareWord(), rareWord()];
  const [[member, other]] = await Promise.all([
    world.members(2),
    world.worksFrom([{ title: known }, { title: undated, year: 2021 }]),
  ]);
  const file = await zip({
    'ratings.csv': letterboxd.ratings(
      { Name: known, Rating: 4.5 },
      { Name: undated, Year: '', Rating: 3 },
      { Name: '', Rating: 2 },
    ),
    'watchlist.csv': letterboxd.films({ Name: missing }),
  });
  const publicPosts = () => other.readAll('GET /users/:handle/posts', { params: member });
  await app.openAs(member, '/profile');
  await app.link('Import your history').click();
  await app.pickFile('Choose a file', 'shopping.csv', Buffer.from('Item,Price\nMilk,2\n'));
  await expect(page.getByRole('alert')).toContainText('Letterboxd');
  await app.pickFile('Choose a file', 'letterboxd.zip', file);

  await expect(app.group('2 posts')).toBeVisible();
  await expect(app.text('From 4 rows: 3 used, 0 already here, 1 skipped.')).toBeVisible();
  await app.link(/^1 unsure work/).click();
  await expect(app.radio(/^None of these/)).toBeChecked();
  await app.radio(new RegExp(`^${undated} Film · 2021`)).click();
  await app.tab('New').click();
  await expect(app.text(missing)).toBeVisible();
  await app.tab('Skipped').click();
  await expect(app.text('ratings.csv, line 4')).toBeVisible();
  await app.back();

  // The job cannot finish until the member has left its screen.
  await world.db.transaction(async (tx) => {
    await tx.run(sql`LOCK posts IN SHARE MODE`);
    await app.button('Import').click();
    await expect(page.getByRole('progressbar', { name: 'Importing' })).toBeVisible();
    await app.back();
    await app.back();
    await expect(app.text('No posts yet')).toBeVisible();
  });
  await expect(app.card(undated)).toContainText(/Only me.*Film · 2021/);
  await expect(app.stars(4.5, app.card(known))).toBeVisible();
  expect(await publicPosts()).toEqual([]);

  await app.link('Settings').click();
  await app.link(/^Import your history/).click();
  await app.link(/^Letterboxd · Imported/).click();
  await app.button('Publish this import').click();
  await app.button('Publish', app.sheet).click();
  await expect(app.text(/^These records are public/)).toBeVisible();
  expect(await publicPosts()).toHaveLength(2);

  await app.button('Undo import').click();
  await app.button('Undo import', app.sheet).click();
  await app.button('Remove from your imports').click();
  await expect(app.button('Choose a file')).toBeVisible();
  await expect(app.link(/^Letterboxd/)).toBeHidden();
  await app.back();
  await app.back();
  await expect(app.text('No posts yet')).toBeVisible();
});
