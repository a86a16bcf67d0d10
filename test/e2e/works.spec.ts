import { expect, test } from './fixtures';

test('a work page puts your own people first, undoes a removal, and leads to its artist and related works', async ({
  app,
  page,
  world,
}) => {
  const [[member, friend, stranger], work] = await Promise.all([
    world.members(3),
    world.work({ genres: ['western'] }),
  ]);
  const artist = await world.artist({ bio: 'Films the desert.' }, [work]);
  await member.follow(friend);
  for (const author of [member, friend, stranger]) await author.post(work);
  await member.call('PUT /archive/works/:id', {
    params: work,
    body: { kind: 'seen', seenOn: ['2019-05-04'] },
  });
  await member.call('PUT /archive/artists/:id', { params: artist, body: {} });
  await app.openAs(member, `/works/${work.id}`);
  await expect(app.card()).toContainText([member.handle, friend.handle, stranger.handle]);

  await app.button('Archive: Seen').click();
  await app.button('Remove', app.sheet).click();
  await expect(app.text('4 May 2019')).toBeHidden();
  await app.button('Undo').click();
  await expect(app.text('4 May 2019')).toBeVisible();

  await app.link(artist.name).click();
  await expect(app.text('Films the desert.')).toBeVisible();
  await app.tab('Archived by').click();
  await expect(app.text(`@${member.handle} · Liked`)).toBeVisible();
  await app.button('Archived').click();
  await expect(app.text('Nobody has archived them yet')).toBeVisible();
  await app.back();

  const related = app.heading('Related works');
  await app.scrollTo(related);
  await related.locator('+ *').getByRole('link').first().click();
  await expect(page).not.toHaveTitle(work.title);
  await app.back();
  await expect(related).toBeInViewport();
  await expect(page).toHaveTitle(work.title);
});
