import { fileForm } from '../../support/client';
import { unzip } from '../../support/export-files';
import type { World } from '../../support/world';

/** A new member who imports. The jobs run when asked, so that a test can act in between. */
export async function importer(world: World) {
  const member = await world.member();
  const { call, readAll, handle } = member;
  const read = ({ id }) => call('GET /imports/:id', { params: { id } });
  const runJob = (name, { id }) => world.runJob(name, { id, userId: member.id });

  const upload = async (content, name = 'export.csv') =>
    call('POST /imports', { body: fileForm(await content, name) });

  async function preview(content, name?) {
    const uploaded = await upload(content, name);
    await runJob('preview-import', uploaded);
    return read(uploaded);
  }

  async function apply({ id }, visibility?) {
    await call('POST /imports/:id/apply', { params: { id }, body: { visibility } });
    await runJob('apply-import', { id });
    return read({ id });
  }

  const posts = (viewer = member) =>
    viewer.readAll('GET /users/:handle/posts', { params: { handle } });

  async function archive(viewer = member) {
    const shelves = ['works', 'seen', 'later', 'artists'].map((filter) =>
      viewer.readAll('GET /users/:handle/archive', { params: { handle }, query: { filter } }),
    );
    return (await Promise.all(shelves)).flat();
  }

  async function lists(viewer = member) {
    const all = await viewer.readAll('GET /users/:handle/lists', { params: { handle } });
    return Promise.all(
      all
        .sort((a, b) => a.title.localeCompare(b.title))
        .map(async (list) => ({
          ...list,
          items: await viewer.readAll('GET /lists/:id/items', {
            params: { id: list.id },
            query: { limit: 500 },
          }),
        })),
    );
  }

  return {
    ...member,
    save: member.archive,
    upload,
    preview,
    apply,
    read,
    runJob,
    bring: async (content, visibility?, name?) => apply(await preview(content, name), visibility),
    publish: ({ id }) => call('POST /imports/:id/publish', { params: { id } }),
    undo: ({ id }) => call('POST /imports/:id/undo', { params: { id } }),
    titles: ({ id }, outcome) =>
      readAll('GET /imports/:id/titles', { params: { id }, query: { outcome } }),
    skipped: ({ id }) => readAll('GET /imports/:id/skipped', { params: { id } }),
    edit: ({ id }, body) => call('PATCH /posts/:id', { params: { id }, body }),
    exported: async () =>
      JSON.parse(String((await unzip(await call('GET /me/export')))['taste-archive.json'])),
    posts,
    archive,
    lists,
    /** Each entry as "title: kind dates", sorted. */
    shelf: async (viewer?) =>
      (await archive(viewer))
        .map(({ work, artist, kind, seenOn }) =>
          [`${work?.title ?? artist.name}:`, kind, ...seenOn].join(' '),
        )
        .sort(),
  };
}

export const titlesOf = (records) => records.map(({ work }) => work.title);

export const NO_RECORDS = { posts: 0, archiveEntries: 0, lists: 0 };
